import type { Language } from '@set-defteri/domain/text';
import type { Mail } from '../../ports/mail-sender';
import { html } from '../html';

/** What a mail says, all as plain text. */
export interface Letter {
  to: string;
  language: Language;
  /** Also the heading. */
  subject: string;
  paragraphs: string[];
  button?: { label: string; url: string };
  /** Something to type into the app. */
  code?: string;
  footnote: string;
}

const PRODUCT = 'Set Defteri';
const IF_BUTTON_FAILS: Record<Language, string> = {
  tr: 'Düğme çalışmazsa bu adresi tarayıcınıza yapıştırın:',
  en: 'If the button does not work, paste this address into your browser:',
};

// Mail programs drop style sheets, so each element carries its own style.
const STYLE = {
  page: 'margin:0;padding:32px 16px;background:#F4F6F7;color:#0E1519;font:16px/24px Barlow,Helvetica,Arial,sans-serif',
  column: 'max-width:520px;margin:0 auto;overflow-wrap:anywhere',
  product: 'margin:0 0 12px;color:#006A85;font-weight:600;letter-spacing:0.4px',
  sheet: 'padding:28px;background:#FFFFFF;border:1px solid #D5DCE1;border-radius:4px',
  heading: 'margin:0 0 16px;font-size:22px;line-height:28px;font-weight:600',
  button:
    'display:inline-block;padding:12px 24px;background:#006A85;color:#FFFFFF;border-radius:4px;font-weight:600;text-decoration:none',
  code: 'margin:24px 0;padding:16px;background:#DDF1F6;border-radius:4px;text-align:center;font:500 32px/38px Menlo,Consolas,monospace;letter-spacing:6px',
  footnote: 'margin:0;padding-top:16px;border-top:1px solid #D5DCE1;color:#505E68;font-size:14px;line-height:20px',
  address: 'margin:16px 0 0;color:#505E68;font-size:12px;line-height:16px',
};

const htmlOf = ({ language, subject, paragraphs, button, code, footnote }: Letter) =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${subject}</title>
      </head>
      <body style="${STYLE.page}">
        <div style="${STYLE.column}">
          <p style="${STYLE.product}">${PRODUCT}</p>
          <div style="${STYLE.sheet}">
            <h1 style="${STYLE.heading}">${subject}</h1>
            ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
            ${button && html`<p style="margin:24px 0"><a href="${button.url}" style="${STYLE.button}">${button.label}</a></p>`}
            ${code && html`<p style="${STYLE.code}">${code}</p>`}
            <p style="${STYLE.footnote}">${footnote}</p>
          </div>
          ${button && html`<p style="${STYLE.address}">${IF_BUTTON_FAILS[language]}<br />${button.url}</p>`}
        </div>
      </body>
    </html>`;

const textOf = ({ paragraphs, button, code, footnote }: Letter) =>
  [...paragraphs, button && `${button.label}:\n${button.url}`, code, footnote, PRODUCT].filter(Boolean).join('\n\n');

export const mailOf = (letter: Letter): Mail => ({
  to: letter.to,
  subject: letter.subject.replace(/\s+/g, ' '),
  text: textOf(letter),
  html: htmlOf(letter).markup,
});
