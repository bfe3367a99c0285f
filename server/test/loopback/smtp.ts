import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

/** A real SMTP listener. It answers an address such as `550@example.com` with that code. */
export async function startSmtpListener() {
  const mails = [];
  function judge({ address }, _, done) {
    const responseCode = Number(address.split('@')[0]);
    done(responseCode ? Object.assign(new Error('Not accepted'), { responseCode }) : null);
  }

  const listener = new SMTPServer({
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onAuth: ({ password }, _, done) => done(null, password === 'p@ss/word' ? { user: 'mailer' } : {}),
    onMailFrom: judge,
    onRcptTo: judge,
    async onData(stream, { envelope }, done) {
      const { subject, text, html } = await PostalMime.parse(await buffer(stream));
      for (const { address: to } of envelope.rcptTo) mails.push({ to, subject, text: text.trim(), html: html.trim() });
      done();
    },
  });
  const server = listener.listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => new Promise((closed) => listener.close(closed)));
  return { url: `smtp://mailer:p%40ss%2Fword@127.0.0.1:${server.address().port}`, mails };
}
