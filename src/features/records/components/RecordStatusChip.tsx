import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordStatus, RecordType } from '../../../shared/domain/models';
import type { OutboxState } from '../../../shared/infrastructure/outbox/operations';
import { Chip, type IconSource, OutboxStateChip, type Tone } from '../../../shared/ui';
import { getStatusLabel } from '../domain/recordLabels';

export const RECORD_STATUS_STYLES: Record<RecordStatus, { icon: IconSource; tone: Tone }> = {
  draft: { icon: Pencil, tone: 'gray' },
  submitted: { icon: Clock, tone: 'blue' },
  returned: { icon: Undo2, tone: 'amber' },
  approved: { icon: Check, tone: 'green' },
  rejected: { icon: Ban, tone: 'red' },
  issued: { icon: Megaphone, tone: 'violet' },
  replied: { icon: Reply, tone: 'teal' },
  closed: { icon: CheckCheck, tone: 'green' },
};

export const OVERDUE_STYLE = { icon: AlarmClock, tone: 'red' } as const;

interface RecordStatusChipProps {
  type: RecordType;
  status: RecordStatus;
  /** Replaces the status while the server has not accepted the user's latest write. */
  outboxState?: OutboxState;
}

export function RecordStatusChip({
  type,
  status,
  outboxState,
}: RecordStatusChipProps): ReactElement {
  // Subscribes to the language, in which getStatusLabel answers.
  useTranslation();
  if (outboxState) return <OutboxStateChip state={outboxState} />;
  return <Chip label={getStatusLabel(type, status)} {...RECORD_STATUS_STYLES[status]} />;
}

export function OverdueChip(): ReactElement {
  const { t } = useTranslation();
  return <Chip {...OVERDUE_STYLE} label={t('records.overdue')} />;
}
