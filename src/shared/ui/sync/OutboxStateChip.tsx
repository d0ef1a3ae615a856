import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OutboxState } from '../../infrastructure/outbox/operations';
import { Chip } from '../primitives/Chip';
import type { IconSource } from '../primitives/Icon';
import type { Tone } from '../theme/tokens';

export const OUTBOX_STATE_STYLES: Record<OutboxState, { icon: IconSource; tone: Tone }> = {
  pending: { icon: CloudUpload, tone: 'gray' },
  failed: { icon: CloudAlert, tone: 'red' },
  conflict: { icon: GitCompareArrows, tone: 'amber' },
  kept: { icon: Smartphone, tone: 'gray' },
};

export function OutboxStateChip({ state }: { state: OutboxState }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`sync.states.${state}`)} {...OUTBOX_STATE_STYLES[state]} />;
}
