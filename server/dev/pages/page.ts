import escape from 'escape-html';
import type { FastifyReply } from 'fastify';

const STYLE = `
  :root { color-scheme: light dark; --line: light-dark(#D5DCE1, #28323B); --accent: light-dark(#006A85, #3FD2F0) }
  * { box-sizing: border-box }
  body { max-width: 720px; margin: auto; padding: 0 16px 48px; font: 16px/22px Barlow, system-ui, sans-serif;
    background: light-dark(#F4F6F7, #0B0E11); color: light-dark(#0E1519, #EAF0F3); overflow-wrap: anywhere }
  nav { display: flex; flex-wrap: wrap; gap: 0 24px; border-bottom: 1px solid var(--line); line-height: 56px }
  a { color: var(--accent) }
  h1 { margin: 24px 0 8px; font-size: 22px }
  p, small, th { color: light-dark(#505E68, #9AA8B2) }
  table { width: 100%; border-collapse: collapse }
  th, td, summary { padding: 12px 0; border-bottom: 1px solid var(--line); text-align: left }
  summary { cursor: pointer }
  iframe { width: 100%; height: 580px; border: 0 }
  form { display: flex; flex-wrap: wrap; gap: 12px; align-items: end; margin: 24px 0 }
  label { display: grid; gap: 4px }
  input, button { height: 44px; padding: 0 12px; border: 1px solid #7C8992; border-radius: 4px; font: inherit }
  button { border: 0; background: var(--accent); color: light-dark(#FFFFFF, #04161B); font-weight: 600 }
  .figure { text-align: right; font-variant-numeric: tabular-nums }`;

const LINKS = { '/app/': 'Set Defteri', '/dev/mail': 'Mail outbox', '/dev/credits': 'Credits' };

/** `body` is HTML: escape whatever goes into it. */
export const sendPage = (reply: FastifyReply, title: string, body: string): FastifyReply =>
  reply.type('text/html; charset=utf-8').send(`<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width">
    <link rel="icon" href="/app/icon.svg">
    <title>${escape(title)}</title>
    <style>${STYLE}</style>
    <nav>${each(Object.entries(LINKS), ([path, name]) => `<a href="${path}">${name}</a>`)}</nav>
    <main><h1>${escape(title)}</h1>${body}</main>`);

export const each = <Item>(items: Item[], draw: (item: Item, index: number) => string): string =>
  items.map(draw).join('');
