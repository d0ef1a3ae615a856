import Plus from 'lucide-react-native/icons/plus';
import Signature from 'lucide-react-native/icons/signature';

import { type IconSource, OUTBOX_STATE_STYLES, type Tone } from '../../../shared/ui';
import { type ReadinessState, RECORD_STATUS_STYLES } from '../../records';

export const STEP_STYLES: Record<ReadinessState, { icon: IconSource; tone: Tone }> = {
  ...RECORD_STATUS_STYLES,
  queued: OUTBOX_STATE_STYLES.pending,
  refused: OUTBOX_STATE_STYLES.failed,
  unsigned: { icon: Signature, tone: 'amber' },
  missing: { icon: Plus, tone: 'gray' },
};
