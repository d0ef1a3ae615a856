import { UndeliverableMailError, type Mailer } from '../src/mail/mailer.js';

interface SentCode {
  email: string;
  code: string;
}

export interface ConsoleMailer extends Mailer {
  /** Returns the latest sign-in code sent to `email`, or to anyone when it is omitted. */
  findLatestCode(email?: string): SentCode | undefined;
}

/** Prints each subject. Like a mail server, it refuses an address under the domain `.invalid`. */
export function createConsoleMailer(): ConsoleMailer {
  const sentCodes: SentCode[] = [];
  return {
    sendMail({ to, subject }) {
      if (to.endsWith('.invalid')) {
        return Promise.reject(new UndeliverableMailError(`the domain of ${to} does not exist`));
      }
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
