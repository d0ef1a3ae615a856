import Send from 'lucide-react-native/icons/send';

import type { ActionName, RecordType } from '../../../shared/domain/models';
import type { IconSource, Tone } from '../../../shared/ui';
import { isSavedAsFinal, RECORD_STATUS_STYLES } from '../../records';

export const ACTION_STYLES: Record<ActionName, { icon: IconSource; tone: Tone }> = {
  submit: { icon: Send, tone: 'blue' },
  resubmit: { icon: Send, tone: 'blue' },
  approve: RECORD_STATUS_STYLES.approved,
  return: RECORD_STATUS_STYLES.returned,
  reject: RECORD_STATUS_STYLES.rejected,
  reply: RECORD_STATUS_STYLES.replied,
  close: RECORD_STATUS_STYLES.closed,
};

export function getActionStyle(
  type: RecordType,
  action: ActionName,
): { icon: IconSource; tone: Tone } {
  if (isSavedAsFinal(type)) return RECORD_STATUS_STYLES.approved;
  return type === 'instruction' && action === 'submit'
    ? RECORD_STATUS_STYLES.issued
    : ACTION_STYLES[action];
}
