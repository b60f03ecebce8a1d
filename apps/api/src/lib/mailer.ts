export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once a mail server has taken the mail. Settles well within the app's timeout. */
  send: (mail: Mail) => Promise<void>;
}
