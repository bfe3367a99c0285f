import escape from 'escape-html';
import type { FastifyInstance } from 'fastify';
import type { Mail } from '../../src/ports/mail-sender';
import type { MailOutbox } from '../stand-ins';
import { each, sendPage } from './page';

const SHOWN = 50;

const drawMail = ({ to, subject, html }: Mail, index: number) => `
  <details ${index === 0 ? 'open' : ''}>
    <summary><b>${escape(subject)}</b> <small>${escape(to)}</small></summary>
    <iframe title="${escape(subject)}" sandbox="allow-top-navigation-by-user-activation"
      srcdoc="${escape(html.replace('<head>', '<head><base target="_top">'))}"></iframe>
  </details>`;

export function mailPages(http: FastifyInstance, { mails }: MailOutbox): void {
  http.get('/dev/mail', (_, reply) =>
    sendPage(
      reply,
      'Mail outbox',
      `<p>No mail leaves this machine. What the server has written since it started shows here, newest first.</p>
      ${each(mails.slice(-SHOWN).reverse(), drawMail) || '<p>None yet. Invite someone, or ask for a reset link.</p>'}`,
    ),
  );

  http.get<{ Params: { address: string } }>('/dev/mail/:address', async ({ params }) =>
    mails.filter((mail) => mail.to === params.address),
  );
}
