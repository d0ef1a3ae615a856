import nodemailer, { type NodemailerError } from 'nodemailer';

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

/** The mail server has refused the recipient or the message permanently, so a retry is useless. */
export class UndeliverableMailError extends Error {
  override readonly name = 'UndeliverableMailError';
}

/** A 5xx reply to an earlier command is about our login or sender, which the operator can correct. */
function isPermanentRefusal({ command, responseCode = 0 }: NodemailerError): boolean {
  return responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');
}

function rethrowSmtpError(error: NodemailerError): never {
  throw isPermanentRefusal(error) ? new UndeliverableMailError(error.message) : error;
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
      const headers = { 'Auto-Submitted': 'auto-generated' };
      await transport.sendMail({ from: sender, headers, ...mail }).catch(rethrowSmtpError);
    },
  };
}
