import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyView, ListCard, Section, Text } from '../../../shared/ui';
import { MeasurementList } from '../../measurements';
import { BRIEFING_TEXT_KEYS, type ProcessContent } from '../domain/workProcesses';

function NumberedSection({
  title,
  texts,
}: {
  title: string;
  texts: string[];
}): ReactElement | null {
  if (texts.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {texts.map((text, index) => (
          <View key={index} className="flex-row gap-2.5 px-3.5 py-3">
            <Text variant="mono" className="min-w-4 pt-0.5">
              {index + 1}
            </Text>
            <Text className="flex-1">{text}</Text>
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

export function WorkProcessContent({ process }: { process: ProcessContent }): ReactElement {
  const { t } = useTranslation();
  const { checkpoints, measurements, parameterNames } = process;
  const textKeys = BRIEFING_TEXT_KEYS.filter(key => process[key] !== '');

  if ([textKeys, checkpoints, measurements, parameterNames].every(list => list.length === 0)) {
    return (
      <EmptyView
        icon={Workflow}
        title={t('workProcesses.blank.title')}
        hint={t('workProcesses.blank.hint')}
      />
    );
  }
  return (
    <>
      {textKeys.length > 0 && (
        <Section title={t('workProcesses.briefing')}>
          <ListCard>
            {textKeys.map(key => (
              <View key={key} className="gap-1 px-3.5 py-3">
                <Text variant="rowTitle">{t(`workProcesses.fields.${key}`)}</Text>
                <Text selectable>{process[key]}</Text>
              </View>
            ))}
          </ListCard>
        </Section>
      )}
      <NumberedSection title={t('workProcesses.checkpoints.title')} texts={checkpoints} />
      {measurements.length > 0 && (
        <Section title={t('measurements.sections.definitions.title')}>
          <MeasurementList
            measurements={measurements.map(definition => ({ ...definition, readings: [] }))}
          />
        </Section>
      )}
      <NumberedSection title={t('workProcesses.parameterNames.title')} texts={parameterNames} />
    </>
  );
}
