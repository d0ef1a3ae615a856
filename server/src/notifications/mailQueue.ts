import { selectValue } from '../database/connection.js';
import { describeError } from '../http/logging.js';
import { UndeliverableMailError, type Mail } from '../mail/mailer.js';
import type { Services } from '../services.js';
import { createDigestMail, type Digest } from './digestMail.js';
import { createInvitationMail, type Invitation } from './invitationMail.js';

interface ClaimedMail {
  mail: Mail;
  markAsSent: () => Promise<void>;
  markAsUndeliverable: () => Promise<void>;
}

async function claimInvitation({
  database,
  appDownloadUrl,
}: Services): Promise<ClaimedMail | null> {
  const invitation = await selectValue<Invitation | null>(database, 'app.claim_invitation_mail()');
  if (!invitation) {
    return null;
  }
  return {
    mail: createInvitationMail(invitation, appDownloadUrl),
    markAsSent: () =>
      selectValue(database, 'app.complete_invitation_mail(?)', [invitation.membershipId]),
    markAsUndeliverable: () =>
      selectValue(database, 'app.abandon_invitation_mail(?)', [invitation.membershipId]),
  };
}

async function claimDigest({ database }: Services): Promise<ClaimedMail | null> {
  const digest = await selectValue<Digest | null>(database, 'app.claim_digest()');
  if (!digest) {
    return null;
  }
  const notificationIds = digest.notifications.map(notification => notification.id);
  const completeDigest = (): Promise<void> =>
    selectValue(database, 'app.complete_digest(?)', [notificationIds]);
  return {
    mail: createDigestMail(digest),
    markAsSent: completeDigest,
    markAsUndeliverable: completeDigest,
  };
}

/**
 * Sends every due invitation and digest. A claim commits the time of the next attempt, so mail
 * survives an SMTP outage or a crash, and no database connection waits for the mail server.
 */
export async function sendQueuedMail(services: Services, signal?: AbortSignal): Promise<void> {
  while (!signal?.aborted) {
    const claim = (await claimInvitation(services)) ?? (await claimDigest(services));
    if (!claim) {
      return;
    }
    try {
      await services.mailer.sendMail(claim.mail);
      await claim.markAsSent();
    } catch (error) {
      services.logger.error({ error: describeError(error) }, 'sending queued mail failed');
      if (error instanceof UndeliverableMailError) {
        await claim.markAsUndeliverable();
      }
    }
  }
}
