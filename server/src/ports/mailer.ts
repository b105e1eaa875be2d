export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects unless the mail server took the message. */
  send(mail: Mail): Promise<void>;
}
