import type { FastifyInstance } from 'fastify';
import { html } from '../../src/core/html';
import type { Mail } from '../../src/ports/mail-sender';
import type { MailOutbox } from '../stand-ins';
import { sendDevPage } from './page';

const SHOWN = 50;

function drawMail(mail: Mail, index: number) {
  const framed = mail.html.replace('<head>', '<head><base target="_top">');
  return html`<details ${index === 0 ? 'open' : ''}>
    <summary><b>${mail.subject}</b> <small>${mail.to}</small></summary>
    <iframe title="${mail.subject}" sandbox="allow-top-navigation-by-user-activation" srcdoc="${framed}"></iframe>
  </details>`;
}

export function mailPages(http: FastifyInstance, { mails }: MailOutbox): void {
  http.get('/dev/mail', (_, reply) => {
    const newest = mails.slice(-SHOWN).reverse().map(drawMail);
    const content = html`<p>
        No mail leaves this machine. What the server has written since it started shows here, newest first.
      </p>
      ${newest.length > 0 ? newest : html`<p>None yet. Invite someone, or ask for a reset link.</p>`}`;
    return sendDevPage(reply, 'Mail outbox', content);
  });

  http.get<{ Params: { address: string } }>('/dev/mail/:address', async ({ params }) =>
    mails.filter((mail) => mail.to === params.address),
  );
}
