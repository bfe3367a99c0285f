import type { Mail, MailSender } from '../../src/ports/mail-sender';

export interface MailOutbox extends MailSender {
  /** Oldest first. */
  readonly mails: Mail[];
  lastTo(address: string): Mail | undefined;
}

/** Keeps mails in memory instead of sending them. */
export function createMailOutbox(): MailOutbox {
  const mails: Mail[] = [];
  return {
    mails,
    lastTo: (address) => mails.findLast((mail) => mail.to === address),
    async send(mail) {
      mails.push(mail);
      return 'sent';
    },
  };
}
