import type { Ports } from '../../ports';
import type { Database } from '../database';
import { defineJob } from '../jobs';
import { createSeal } from '../keys';
import { mailOf, type Letter } from './letter';

export type { Letter };

/** Twelve tries span most of a day. */
const sendMail = defineJob<{ sealed: string }>('send-mail', { maxAttempts: 12 });

export function createMailer({ mail, log, now }: Pick<Ports, 'mail' | 'log' | 'now'>, secret: string) {
  // A waiting letter may hold a link that opens an account.
  const letters = createSeal<Letter>(secret, 'waiting-mail');
  return {
    /** Queues the letter. In a transaction, it goes only if that commits. */
    send: async (db: Database, letter: Letter): Promise<void> =>
      sendMail.enqueue(db, { sealed: await letters.seal(letter) }, { priority: -1 }),

    job: sendMail.handle(async ({ sealed }) => {
      const letter = await letters.open(sealed, now());
      if (!letter) log.warn('A waiting mail was sealed with another secret, and was dropped');
      else if ((await mail.send(mailOf(letter))) === 'refused') log.warn('The mail server refused a mail');
    }),
  };
}

export type Mailer = ReturnType<typeof createMailer>;
