import type { TFunction } from 'i18next';

import type { Phone } from './Phone';

/** Opens a decision's sheet on a record's detail screen, and confirms it. */
export async function submitDecision(
  phone: Phone,
  t: TFunction,
  kind: 'approve' | 'return' | 'sendBack' | 'close',
  comment?: string,
) {
  await phone.tapButton(t(`approvals.actions.${kind}.action`));
  if (comment) await phone.fillInput(t(`approvals.actions.${kind}.comment`), comment);
  await phone.tapButton(t(`approvals.actions.${kind}.confirm`));
  await phone.waitForSheetToClose();
}

export async function closeSheet(phone: Phone, t: TFunction) {
  await phone.tapButton(t('common.dismiss'));
  await phone.waitForSheetToClose();
}

/** Brings the section whose heading contains `name` to the top of the screen. */
export function scrollToHeading(phone: Phone, name: string) {
  return phone.page
    .getByRole('heading', { name })
    .last()
    .evaluate(heading => heading.parentElement?.scrollIntoView());
}

/** Takes a photo in an editor, and waits until it is stored as photo `number`. */
export async function takePhoto(phone: Phone, t: TFunction, number: number) {
  await phone.tapButton(t('attachments.field.camera'));
  await phone.getButton(t('attachments.photoNumber', { number })).waitFor();
}

export async function submitRecord(
  phone: Phone,
  t: TFunction,
  kind: 'submit' | 'resubmit' | 'issue' | 'finalize',
) {
  await phone.tapButton(t(`records.submission.${kind}.action`));
  await phone.tapButton(t(`records.submission.${kind}.confirm`));
  await phone.waitForSheetToClose();
}

/** Reconnecting makes the app sync without waiting for its next poll. */
export async function syncPhone(phone: Phone) {
  await phone.setOffline(true);
  await phone.setOffline(false);
}
