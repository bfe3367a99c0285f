import { createTransport } from 'nodemailer';
import * as z from 'zod';
import type { MailSender } from '../ports/mail-sender';

/** A relay on this machine needs no encryption. */
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** A 5xx for this recipient or this text. One for our login or our sender is a fault in the settings. */
const Refusal = z.object({ command: z.enum(['RCPT TO', 'DATA']), responseCode: z.number().min(500) });

export function createSmtpSender({ url, from }: { url: string; from: string }): MailSender {
  const transport = createTransport({
    url,
    requireTLS: !LOOPBACK.includes(new URL(url).hostname),
    connectionTimeout: 15_000,
    socketTimeout: 30_000,
  });

  return {
    async send({ to, ...content }) {
      try {
        await transport.sendMail({ ...content, from, to: { name: '', address: to } });
        return 'sent';
      } catch (error) {
        if (Refusal.safeParse(error).success) return 'refused';
        throw error;
      }
    },
  };
}
