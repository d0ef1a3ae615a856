import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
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
import { createProjectFormSchema, getProjectFormValues } from '../domain/projectForm';
import { listProjects } from '../infrastructure/projectQueries';
import { createProjectRequest } from '../infrastructure/projectWrites';

interface ProjectEditorProps {
  project: RoadProject;
  isNew: boolean;
  closeForm?: () => void;
  children?: ReactNode;
}

export function ProjectEditor({
  project,
  isNew,
  closeForm,
  children,
}: ProjectEditorProps): ReactElement {
  const { t } = useTranslation();
  const codeInputRef = useRef<TextInput>(null);
  const supervisorInputRef = useRef<TextInput>(null);
  const { data: projects = [] } = useLocalQuery(['projectsWithCodes'], listProjects);
  const { form, conflictSheet } = useResourceForm({
    resource: project,
    getValues: getProjectFormValues,
    schema: createProjectFormSchema(projects.filter(({ id }) => id !== project.id)),
    createRequest: createProjectRequest,
    fieldByFailureCode: { duplicate_project_code: 'code' },
    successMessage: t(isNew ? 'projects.created' : 'projects.saved'),
    closeForm,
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
        isWrapping
        label={t('projects.fields.name')}
        placeholder={t('projects.fields.namePlaceholder')}
        autoCapitalize="words"
        autoFocus={isNew}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => codeInputRef.current?.focus()}
        {...bindTextField(form, 'name')}
      />
      <TextField
        ref={codeInputRef}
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
          isWrapping
          label={t('projects.fields.contractorOrg')}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => supervisorInputRef.current?.focus()}
          {...bindTextField(form, 'contractorOrg')}
        />
        <TextField
          ref={supervisorInputRef}
          isWrapping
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
