import type { Language } from '@set-defteri/domain/text';
import escape from 'escape-html';
import type { FastifyReply } from 'fastify';

export interface Markup {
  readonly markup: string;
}
type Piece = string | Markup | Piece[];

function markupOf(piece: Piece): string {
  if (Array.isArray(piece)) return piece.map(markupOf).join('');
  return typeof piece === 'string' ? escape(piece) : piece.markup;
}

/** Text put into it stays text. */
export const html = (strings: TemplateStringsArray, ...pieces: Piece[]): Markup => ({
  markup: String.raw({ raw: strings }, ...pieces.map(markupOf)),
});

const STYLE = `
  :root { color-scheme: light dark; --ground: #F4F6F7; --text: #0E1519; --line: #D5DCE1; --accent: #006A85 }
  @media (prefers-color-scheme: dark) { :root { --ground: #0B0E11; --text: #EAF0F3; --line: #28323B; --accent: #3FD2F0 } }
  body { margin: 0 auto; padding: 32px 16px; max-width: 560px; background: var(--ground); color: var(--text);
    font: 16px/24px Barlow, system-ui, sans-serif; overflow-wrap: anywhere }
  h1 { font-size: 22px; line-height: 28px }
  h2 { font-size: 16px; margin-top: 24px; padding-top: 16px; border-top: 1px solid var(--line) }
  a { color: var(--accent) }
  li { margin: 8px 0 }
  input, button, .button { display: inline-block; padding: 9px 16px; border: 1px solid var(--accent); border-radius: 4px;
    background: none; color: inherit; font: inherit }
  .button { background: var(--accent); color: var(--ground); font-weight: 600; text-decoration: none }`;

/** A plain page outside the app, which needs no script. */
export function sendPage(reply: FastifyReply, language: Language, title: string, content: Markup): FastifyReply {
  const page = html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width" />
      <title>${title}</title>
      ${{ markup: `<style>${STYLE}</style>` }}
      <main>
        <h1>${title}</h1>
        ${content}
      </main>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.markup);
}
