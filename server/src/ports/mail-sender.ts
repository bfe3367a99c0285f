export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailSender {
  /** Throws where a later try may work. A refused mail would be refused again. */
  send(mail: Mail): Promise<'sent' | 'refused'>;
}
