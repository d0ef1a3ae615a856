import type { TFunction } from 'i18next';

import { openModule } from './homeNavigation';
import type { Phone } from './Phone';
import type { RecordType } from '../../src/shared/domain/models';

export async function openNewRecord(phone: Phone, t: TFunction, type: RecordType) {
  await openModule(phone, t(`records.types.${type}.module`));
  await phone.tapButton(t('common.new'));
  await phone.expectText(t(`records.types.${type}.newTitle`));
}

/** Opens the picker of a field, such as the work item or the team, and chooses `name`. */
export async function chooseInField(phone: Phone, fieldLabel: string, name: string) {
  await phone.tapButton(fieldLabel);
  const sheet = phone.page.locator('[aria-modal]');
  await sheet.getByRole('searchbox').fill(name);
  await sheet
    .getByRole('radio', { name: new RegExp(`^${name}`) })
    .first()
    .click();
  await phone.waitForSheetToClose();
}

/** Draws a row of loops on the signature pad. Each `variant` looks different. */
export async function drawSignature(phone: Phone, t: TFunction, variant = 0) {
  const { mouse } = phone.page;
  const pad = phone.page.getByLabel(t('briefing.signing.pad'));
  await pad.hover();
  const box = (await pad.boundingBox())!;
  const pointCount = 48;
  for (let index = 0; index <= pointCount; index += 1) {
    const fraction = index / pointCount;
    const angle = fraction * Math.PI * (7 + variant * 2);
    const x = 0.15 + 0.7 * fraction + 0.05 * Math.sin(angle);
    const y = 0.55 + (0.32 - 0.24 * fraction) * Math.cos(angle);
    await mouse.move(box.x + box.width * x, box.y + box.height * y);
    if (index === 0) await mouse.down();
  }
  await mouse.up();
}
