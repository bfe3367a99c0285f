import { expect, test } from 'vitest';

/** What every MailSender must do. `received` fills with what arrives. */
export function mailSenderContract(sender, received) {
  test('delivers Turkish text unchanged, to its one recipient', async () => {
    const mail = {
      to: 'isik@example.com',
      subject: '“Işıklar Şehri” ekibine çağrıldınız',
      text: 'Şifrenizi yenileyin:\nhttps://set-defteri.test/app/reset?token=a_b-c',
      html: '<p>İğne ve düğme</p>',
    };
    const earlier = received.length;
    expect(await sender.send(mail)).toBe('sent');
    expect(received.slice(earlier)).toMatchObject([mail]);
  });
}
