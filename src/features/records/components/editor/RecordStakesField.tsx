import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../../shared/application/projectContext';
import {
  formatStakeRange,
  isOutsideRange,
  type StakeRange,
} from '../../../../shared/domain/stakes';
import { StakeRangeField } from '../../../../shared/ui';
import { formatWorkItemStakes } from '../../../work-items';
import { useChosenWorkItem } from '../../hooks/useChosenWorkItem';
import type { SetFieldValue } from './EditorForm';

interface RecordStakesFieldProps extends StakeRange {
  workItemId: string | null;
  fromError?: string;
  toError?: string;
  setFieldValue: SetFieldValue;
}

function useRangeWarning(range: StakeRange, workItemId: string | null): string | undefined {
  const { t } = useTranslation();
  const project = useCurrentProject();
  const workItem = useChosenWorkItem(workItemId);
  const projectRange = { stakeFrom: project.startStake, stakeTo: project.endStake };

  if (workItem && isOutsideRange(range, workItem)) {
    return t('records.editor.outsideWorkItem', { range: formatWorkItemStakes(workItem) });
  }
  // A ramp counts from its own zero, so the project's range says nothing about another alignment.
  if (!workItem?.alignment && isOutsideRange(range, projectRange)) {
    return t('records.editor.outsideProject', { range: formatStakeRange(projectRange) });
  }
  return undefined;
}

export const RecordStakesField = memo(function RecordStakesField({
  workItemId,
  stakeFrom,
  stakeTo,
  fromError,
  toError,
  setFieldValue,
}: RecordStakesFieldProps): ReactElement {
  const { t } = useTranslation();
  const warning = useRangeWarning({ stakeFrom, stakeTo }, workItemId);
  return (
    <StakeRangeField
      warning={warning}
      from={{
        label: t('records.fields.stakeFrom'),
        value: stakeFrom,
        error: fromError,
        onChangeText: text => setFieldValue('stakeFrom', text),
      }}
      to={{
        label: t('records.fields.stakeTo'),
        value: stakeTo,
        error: toError,
        onChangeText: text => setFieldValue('stakeTo', text),
      }}
    />
  );
});
