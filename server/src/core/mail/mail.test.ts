import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createMailer } from '.';
import { startTestServer } from '../../../test/test-server';
import { mailOf } from './letter';

const server = await startTestServer();
const mailer = createMailer(server, server.settings.secret);

const letterSaying = (text) => ({
  to: 'efe@example.com',
  language: 'tr',
  subject: text,
  paragraphs: [text],
  button: { label: text, url: `http://set-defteri.test/?${text}` },
  code: text,
  footnote: text,
});

test("users' text stays text, and a subject stays one line", () => {
  const { subject, text, html } = mailOf(letterSaying('<i>"Işık"\r\n& Ses'));
  expect(subject).toBe('<i>"Işık" & Ses');
  expect(text).toContain('<i>"Işık"');
  expect(html).toContain('&lt;i&gt;&quot;Işık&quot;');
  expect(html).not.toMatch(/<i>|"Işık|& Ses/);
});

test('a waiting mail cannot be read in the database, and goes only if its transaction commits', async () => {
  const undone = await server.db.startTransaction().execute();
  await mailer.send(undone, letterSaying('Undone'));
  await undone.rollback().execute();
  await mailer.send(server.db, letterSaying('Committed'));

  const { rows } = await sql`select payload::text from graphile_worker._private_jobs`.execute(server.db);
  expect(rows).toEqual([{ payload: expect.not.stringMatching(/Committed|example/) }]);
  await server.workers.drain();
  expect(server.mail.mails.map((mail) => mail.subject)).toEqual(['Committed']);
});
