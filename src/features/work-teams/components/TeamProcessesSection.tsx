import type { FormikProps } from 'formik';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isSameName } from '../../../shared/domain/names';
import { Field, getFieldError, Pill, Section } from '../../../shared/ui';
import { useWorkProcesses } from '../../work-processes';
import type { TeamFormValues } from '../domain/workTeamForm';
import { isPerformingProcess } from '../domain/workTeams';

export function TeamProcessesSection({
  form,
}: {
  form: FormikProps<TeamFormValues>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { data: processes } = useWorkProcesses();
  if (!processes) return null;

  const activeNames = processes.filter(process => !process.archived).map(process => process.name);
  // A process that was since archived or deleted stays visible so that it can be removed.
  const unlistedNames = form.initialValues.workProcesses.filter(
    name => !activeNames.some(activeName => isSameName(activeName, name)),
  );
  const names = [...activeNames, ...unlistedNames];

  const toggleProcess = (name: string): void => {
    const otherNames = form.values.workProcesses.filter(other => !isSameName(other, name));
    const wasSelected = isPerformingProcess(form.values, name);
    void form.setFieldValue('workProcesses', wasSelected ? otherNames : [...otherNames, name]);
  };

  return (
    <Section title={t('workTeams.processes.title')}>
      <Field
        error={getFieldError(form.errors, 'workProcesses')}
        hint={t(names.length > 0 ? 'workTeams.processes.hint' : 'workTeams.processes.none')}
        className="-mt-2"
      >
        <View className="flex-row flex-wrap gap-x-2">
          {names.map(name => {
            const isSelected = isPerformingProcess(form.values, name);
            return (
              <Pill
                key={name}
                label={name}
                icon={isSelected ? Check : Plus}
                isSelected={isSelected}
                onPress={() => toggleProcess(name)}
              />
            );
          })}
        </View>
      </Field>
    </Section>
  );
}
