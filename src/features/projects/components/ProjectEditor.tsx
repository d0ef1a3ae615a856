import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoadProject } from '../../../shared/domain/models';
import { getLengthKilometers } from '../../../shared/domain/stakes';
import {
  bindTextField,
  ResourceFormScreen,
  Section,
  StakeRangeField,
  TextField,
  useResourceForm,
} from '../../../shared/ui';
import { getProjectFormValues, projectFormSchema } from '../domain/projectForm';
import { createProjectRequest } from '../infrastructure/projectWrites';

interface ProjectEditorProps {
  project: RoadProject;
  isNew: boolean;
  onSaved: (project: RoadProject) => void;
  children?: ReactNode;
}

export function ProjectEditor({
  project,
  isNew,
  onSaved,
  children,
}: ProjectEditorProps): ReactElement {
  const { t } = useTranslation();
  const { form, conflictSheet } = useResourceForm({
    resource: project,
    getValues: getProjectFormValues,
    schema: projectFormSchema,
    createRequest: createProjectRequest,
    fieldByFailureCode: { duplicate_project_code: 'code' },
    successMessage: t(isNew ? 'projects.created' : 'projects.saved'),
    onSaved,
  });
  const kilometers = getLengthKilometers({
    stakeFrom: form.values.startStake,
    stakeTo: form.values.endStake,
  });

  return (
    <ResourceFormScreen
      form={form}
      conflictSheet={conflictSheet}
      title={t(isNew ? 'projects.createTitle' : 'projects.editTitle')}
      submitLabel={t(isNew ? 'projects.create' : 'common.save')}
    >
      <TextField
        label={t('projects.fields.name')}
        placeholder={t('projects.fields.namePlaceholder')}
        autoCapitalize="words"
        {...bindTextField(form, 'name')}
      />
      <TextField
        label={t('projects.fields.code')}
        hint={t('projects.fields.codeHint')}
        isMonospaced
        autoCapitalize="characters"
        autoCorrect={false}
        {...bindTextField(form, 'code')}
      />
      <Section title={t('projects.sections.route')}>
        <StakeRangeField
          from={{ label: t('projects.fields.startStake'), ...bindTextField(form, 'startStake') }}
          to={{ label: t('projects.fields.endStake'), ...bindTextField(form, 'endStake') }}
          hint={kilometers ? t('projects.fields.length', { kilometers }) : undefined}
        />
      </Section>
      <Section title={t('projects.sections.organisations')}>
        <TextField
          label={t('projects.fields.contractorOrg')}
          autoCapitalize="words"
          {...bindTextField(form, 'contractorOrg')}
        />
        <TextField
          label={t('projects.fields.supervisorOrg')}
          hint={t('projects.fields.organisationHint')}
          autoCapitalize="words"
          {...bindTextField(form, 'supervisorOrg')}
        />
      </Section>
      {children}
    </ResourceFormScreen>
  );
}
