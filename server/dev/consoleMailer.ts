import type { Mailer } from '../src/mail/mailer.js';

interface SentCode {
  email: string;
  code: string;
}

export interface ConsoleMailer extends Mailer {
  /** Returns the latest sign-in code sent to `email`, or to anyone when it is omitted. */
  findLatestCode(email?: string): SentCode | undefined;
}

export function createConsoleMailer(): ConsoleMailer {
  const sentCodes: SentCode[] = [];
  return {
    sendMail({ to, subject }) {
      console.log(`Mail to ${to}: ${subject}`);
      const code = /^\d{6}\b/.exec(subject)?.[0];
      if (code) {
        sentCodes.push({ email: to, code });
      }
      return Promise.resolve();
    },
    findLatestCode(email) {
      return sentCodes.findLast(sentCode => email === undefined || sentCode.email === email);
    },
  };
}
