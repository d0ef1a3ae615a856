import { formatWithMask } from 'react-native-mask-input';

import { normalizeStakeText } from '../../domain/stakes';

const PARTIAL_STAKE_PATTERN = /^K?(\d+)(?:[+.,。](\d*))?$/;

function createDigitMask(digits: string): RegExp[] {
  return Array.from(digits, () => /\d/);
}

/**
 * Adds the `K`, and turns the number pad's decimal separator into `+`. The mask has as many digits
 * as were typed, so none is moved or dropped. Other text is returned unchanged for validation.
 */
export function maskStakeText(text: string): string {
  const match = PARTIAL_STAKE_PATTERN.exec(normalizeStakeText(text));
  if (!match) return text;

  const [, kilometerDigits = '', meterDigits] = match;
  const meterMask = meterDigits === undefined ? [] : ['+', ...createDigitMask(meterDigits)];
  return formatWithMask({
    text: kilometerDigits + (meterDigits ?? ''),
    mask: ['K', ...createDigitMask(kilometerDigits), ...meterMask],
    maskAutoComplete: true,
  }).masked;
}
