import { expect, test } from 'vitest';
import { mailSenderContract } from '../../test/contracts/mail-sender';
import { startSmtpListener } from '../../test/loopback/smtp';
import { createSmtpSender } from './smtp';

const { url, mails } = await startSmtpListener();
const settings = { url, from: 'Set Defteri <posta@example.com>' };
const sender = createSmtpSender(settings);
const mailTo = (to) => ({ to, subject: 'Davet', text: 'Merhaba', html: '<p>Merhaba</p>' });

mailSenderContract(sender, mails);

test('an unknown recipient is refused for good, and a busy mailbox is worth another try', async () => {
  expect(await sender.send(mailTo('550@example.com'))).toBe('refused');
  await expect(sender.send(mailTo('450@example.com'))).rejects.toMatchObject({ responseCode: 450 });
});

test.each([
  ['a wrong password', { url: url.replace('p%40ss', 'wrong') }],
  ['a refused sender', { from: '550@example.com' }],
])('%s in the settings keeps the mail for another try', async (_, fault) => {
  const misconfigured = createSmtpSender({ ...settings, ...fault });
  await expect(misconfigured.send(mailTo('isik@example.com'))).rejects.toHaveProperty('responseCode');
});

test('a subject adds no header and no recipient', async () => {
  mails.length = 0;
  await sender.send({ ...mailTo('isik@example.com'), subject: 'Film\r\nBcc: other@example.com' });
  expect(mails).toMatchObject([{ to: 'isik@example.com', subject: 'Film Bcc: other@example.com' }]);
});
