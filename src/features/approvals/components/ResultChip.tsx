import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Checkpoint } from '../../../shared/domain/models';
import { Chip, type IconSource, type Tone } from '../../../shared/ui';

const RESULT_STYLES: Record<Checkpoint['result'], { icon: IconSource; tone: Tone }> = {
  pass: { icon: Check, tone: 'green' },
  fail: { icon: X, tone: 'red' },
  na: { icon: Minus, tone: 'gray' },
};

interface ResultChipProps {
  result: Checkpoint['result'];
  /** Replaces the checklist's word for the result. */
  label?: string;
}

export function ResultChip({ result, label }: ResultChipProps): ReactElement {
  const { t } = useTranslation();
  return <Chip label={label ?? t(`records.results.${result}`)} {...RESULT_STYLES[result]} />;
}
