import nodemailer, { type NodemailerError } from 'nodemailer';

// Nodemailer's defaults run to minutes, and a user is waiting at the sign-in screen.
const DEFAULT_TIMEOUTS_MS = {
  connectionTimeout: 8000,
  greetingTimeout: 8000,
  socketTimeout: 15_000,
};

/** The enhanced status codes (RFC 3463) of an unknown mailbox or domain, or a malformed address. */
const INVALID_ADDRESS_REPLY = /^5\d\d[ -]5\.1\.(1|2|3|6|10)\b/;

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

/** The mail server has refused the recipient's address permanently, so a retry is useless. */
export class UndeliverableMailError extends Error {
  override readonly name = 'UndeliverableMailError';
}

/**
 * A 5xx reply alone does not suffice: relays also answer RCPT TO and DATA with one for a missing
 * login, an unverified sender or an exhausted quota, and that mail must be retried.
 */
function isAddressRefusal({ command, response = '' }: NodemailerError): boolean {
  return command === 'RCPT TO' && INVALID_ADDRESS_REPLY.test(response);
}

function rethrowSmtpError(error: NodemailerError): never {
  throw isAddressRefusal(error) ? new UndeliverableMailError(error.message) : error;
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
