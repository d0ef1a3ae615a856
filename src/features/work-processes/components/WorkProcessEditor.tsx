import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkProcess } from '../../../shared/domain/models';
import { isSameName } from '../../../shared/domain/names';
import {
  Banner,
  bindTextField,
  LookupNameField,
  ResourceFormScreen,
  Section,
  TextField,
  useResourceForm,
} from '../../../shared/ui';
import { MeasurementsField } from '../../measurements';
import { BRIEFING_TEXT_KEYS } from '../domain/workProcesses';
import { createProcessFormSchema, getProcessFormValues } from '../domain/workProcessForm';
import { createProcessRequest } from '../infrastructure/workProcessWrites';
import { TextListSection } from './TextListSection';

interface WorkProcessEditorProps {
  title: string;
  process: WorkProcess;
  isNew: boolean;
  isStarter: boolean;
  isInUse: boolean;
  otherNames: string[];
}

export function WorkProcessEditor({
  title,
  process,
  isNew,
  isStarter,
  isInUse,
  otherNames,
}: WorkProcessEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const schema = useMemo(() => createProcessFormSchema(otherNames), [otherNames]);
  const { form, conflictSheet } = useResourceForm({
    resource: process,
    getValues: getProcessFormValues,
    schema,
    createRequest: createProcessRequest,
    fieldByFailureCode: { duplicate_name: 'name', name_in_use: 'name' },
    successMessage: t('workProcesses.saved'),
    onSaved: () => navigation.goBack(),
  });
  const isRenamed = !isNew && !isSameName(form.values.name, process.name);

  return (
    <ResourceFormScreen form={form} conflictSheet={conflictSheet} title={title}>
      {isStarter && (
        <Banner
          icon={TriangleAlert}
          tone="amber"
          title={t('workProcesses.library.reviewTitle')}
          message={t('workProcesses.library.reviewMessage')}
        />
      )}
      <LookupNameField
        label={t('workProcesses.fields.name')}
        placeholder={t('workProcesses.fields.namePlaceholder')}
        isInUse={isInUse && !isRenamed}
        warning={isRenamed ? t('workProcesses.renameWarning', { name: process.name }) : undefined}
        {...bindTextField(form, 'name')}
      />
      <MeasurementsField
        path="measurements"
        hasReadings={false}
        measurements={form.values.measurements}
        errors={form.errors.measurements}
        setFieldValue={form.setFieldValue}
      />
      {(['checkpoints', 'parameterNames'] as const).map(path => (
        <TextListSection
          key={path}
          path={path}
          texts={form.values[path]}
          errors={form.errors[path]}
          setFieldValue={form.setFieldValue}
        />
      ))}
      <Section title={t('workProcesses.briefing')}>
        {BRIEFING_TEXT_KEYS.map(key => (
          <TextField
            key={key}
            multiline
            label={t(`workProcesses.fields.${key}`)}
            {...bindTextField(form, key)}
          />
        ))}
      </Section>
    </ResourceFormScreen>
  );
}
