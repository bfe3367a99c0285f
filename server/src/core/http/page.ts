import type { Language } from '@set-defteri/domain/text';
import type { FastifyReply } from 'fastify';
import { html, type Markup } from '../html';

const STYLE = `
  :root { color-scheme: light dark; --line: light-dark(#D5DCE1, #28323B); --accent: light-dark(#006A85, #3FD2F0) }
  * { box-sizing: border-box }
  body { max-width: 720px; margin: auto; padding: 0 16px 48px; font: 16px/22px Barlow, system-ui, sans-serif;
    background: light-dark(#F4F6F7, #0B0E11); color: light-dark(#0E1519, #EAF0F3); overflow-wrap: anywhere }
  nav { display: flex; flex-wrap: wrap; gap: 0 24px; border-bottom: 1px solid var(--line); line-height: 56px }
  a { color: var(--accent) }
  h1 { margin: 24px 0 8px; font-size: 22px; line-height: 28px }
  h2 { margin: 24px 0 8px; padding-top: 16px; border-top: 1px solid var(--line); font-size: 16px }
  li { margin: 8px 0 }
  p, small, th { color: light-dark(#505E68, #9AA8B2) }
  table { width: 100%; border-collapse: collapse }
  th, td, summary { padding: 12px 0; border-bottom: 1px solid var(--line); text-align: left }
  summary { cursor: pointer }
  iframe { width: 100%; height: 580px; border: 0 }
  form { display: flex; flex-wrap: wrap; gap: 12px; align-items: end; margin: 24px 0 }
  label { display: grid; gap: 4px }
  input, button, .button { height: 44px; padding: 0 12px; border: 1px solid #7C8992; border-radius: 4px; font: inherit }
  .button { display: inline-flex; align-items: center; text-decoration: none }
  button, .button { border: 0; background: var(--accent); color: light-dark(#FFFFFF, #04161B); font-weight: 600 }
  .figure { text-align: right; font-variant-numeric: tabular-nums }`;

interface Page {
  language: Language;
  title: string;
  /** The names of the links at its top, by address. */
  links: Record<string, string>;
  content: Markup;
}

/** A plain page outside the app, which needs no script. */
export function sendPage(reply: FastifyReply, { language, title, links, content }: Page): FastifyReply {
  const page = html`<!doctype html>
    <html lang="${language}">
      <meta name="viewport" content="width=device-width" />
      <link rel="icon" href="/app/icon.svg" />
      <title>${title}</title>
      ${{ markup: `<style>${STYLE}</style>` }}
      <nav>${Object.entries(links).map(([address, name]) => html`<a href="${address}">${name}</a>`)}</nav>
      <main>
        <h1>${title}</h1>
        ${content}
      </main>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.markup);
}
