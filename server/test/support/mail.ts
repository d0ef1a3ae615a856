import { sendQueuedMail } from '../../src/notifications/mailQueue.js';
import { mailer, ownerDatabase, services } from './testServer.js';

/** Runs the mail job, and returns all mail that `email` has received so far. */
export async function deliverMail(email) {
  await sendQueuedMail(services);
  return mailer.sentMails.filter(mail => mail.to === email);
}

/** Runs the mail job while the mail server fails for `email`. */
export async function failDelivery(email) {
  mailer.failingAddresses.add(email);
  await sendQueuedMail(services);
  mailer.failingAddresses.delete(email);
}

/** Runs the mail job while the mail server refuses `email` permanently. */
export async function refuseDelivery(email) {
  mailer.refusedAddresses.add(email);
  await sendQueuedMail(services);
  mailer.refusedAddresses.delete(email);
}

/** Moves the queue's timestamps back, which has the effect of `minutes` passing. */
export async function advanceQueueTime(minutes) {
  const subtractMinutes = column =>
    ownerDatabase.raw('?? - make_interval(mins => ?)', [column, minutes]);
  await ownerDatabase('invitation_mails').update({
    due_at: subtractMinutes('due_at'),
    sent_at: subtractMinutes('sent_at'),
  });
  await ownerDatabase('users').update({ next_digest_at: subtractMinutes('next_digest_at') });
}
