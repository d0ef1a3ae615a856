import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, MenuSheet, Touchable, useSheet } from '../../../shared/ui';
import type { ReadinessStep, TeamReadinessRow } from '../../records';
import { useStepActions } from '../hooks/useStepActions';
import { STEP_COLUMN_CLASS_NAME } from './MatrixColumns';
import { STEP_STYLES } from './stepStyles';

interface StepCellProps {
  row: TeamReadinessRow;
  step: ReadinessStep;
}

/** Opens the step's record. For a contractor it starts the one that is missing. */
export function StepCell({ row, step }: StepCellProps): ReactElement {
  const { t } = useTranslation();
  const { canStart, openStep, startStep } = useStepActions(row);
  const restartSheet = useSheet();
  const { type, state } = step;
  const stepName = t(`readiness.steps.${type}`);
  const label = t('readiness.cellLabel', {
    team: row.teamName,
    process: row.processName,
    step: stepName,
    state: t(`readiness.states.${state}`),
  });

  if (state === 'missing' && !canStart) {
    return (
      <View accessible role="img" aria-label={label} className={STEP_COLUMN_CLASS_NAME}>
        <IconTile icon={CircleDashed} tone="gray" shape="circle" />
      </View>
    );
  }

  const canRestart = canStart && (state === 'rejected' || state === 'unsigned');
  const handlePress = (): void => {
    if (state === 'missing') startStep(type);
    else if (canRestart) restartSheet.open();
    else openStep(step);
  };

  return (
    <>
      <Touchable aria-label={label} onPress={handlePress} className={STEP_COLUMN_CLASS_NAME}>
        <IconTile {...STEP_STYLES[state]} shape="circle" />
      </Touchable>
      {canRestart && (
        <MenuSheet
          isVisible={restartSheet.isVisible}
          onClose={restartSheet.close}
          title={t(`readiness.summaries.${state}`, { step: stepName })}
          message={t('readiness.restart.message')}
          actions={[
            { icon: Plus, label: t('readiness.restart.start'), onPress: () => startStep(type) },
            {
              icon: FileText,
              tone: 'gray',
              label: t('readiness.restart.open'),
              onPress: () => openStep(step),
            },
          ]}
        />
      )}
    </>
  );
}
