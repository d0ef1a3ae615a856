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
  useLookupEntryForm,
} from '../../../shared/ui';
import { MeasurementsField } from '../../measurements';
import type { StarterKey } from '../domain/starterProcesses';
import { BRIEFING_TEXT_KEYS } from '../domain/workProcesses';
import { createProcessFormSchema, getProcessFormValues } from '../domain/workProcessForm';
import { createProcessRequest } from '../infrastructure/workProcessWrites';
import { TextListSection } from './TextListSection';

interface WorkProcessEditorProps {
  title: string;
  process: WorkProcess;
  isNew: boolean;
  starterKey: StarterKey | undefined;
  isInUse: boolean;
  otherNames: string[];
}

export function WorkProcessEditor({
  title,
  process,
  isNew,
  starterKey,
  isInUse,
  otherNames,
}: WorkProcessEditorProps): ReactElement {
  const { t } = useTranslation();
  const schema = useMemo(() => createProcessFormSchema(otherNames), [otherNames]);
  const { form, ...screenProps } = useLookupEntryForm({
    kind: 'workProcess',
    templateKey: starterKey,
    resource: process,
    getValues: getProcessFormValues,
    schema,
    createRequest: createProcessRequest,
    successMessage: t('workProcesses.saved'),
  });
  const isRenamed = !isNew && !isSameName(form.values.name, process.name);

  return (
    <ResourceFormScreen {...screenProps} form={form} title={title}>
      {starterKey && (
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
