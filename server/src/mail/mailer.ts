import nodemailer from 'nodemailer';

// Nodemailer's defaults run to minutes, and a user is waiting at the sign-in screen.
const DEFAULT_TIMEOUTS_MS = {
  connectionTimeout: 8000,
  greetingTimeout: 8000,
  socketTimeout: 15_000,
};

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves when the mail server has accepted the message. */
  sendMail(mail: Mail): Promise<void>;
}

/** Nodemailer reads transport options, TLS and timeouts among them, from the URL's parameters. */
export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const url = new URL(smtpUrl);
  for (const [name, timeoutMs] of Object.entries(DEFAULT_TIMEOUTS_MS)) {
    if (!url.searchParams.has(name)) {
      url.searchParams.set(name, String(timeoutMs));
    }
  }
  const transport = nodemailer.createTransport(url.href);

  return {
    async sendMail(mail) {
      // The header suppresses out-of-office replies.
      await transport.sendMail({
        from: sender,
        headers: { 'Auto-Submitted': 'auto-generated' },
        ...mail,
      });
    },
  };
}
