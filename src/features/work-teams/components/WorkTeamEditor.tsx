import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkTeam } from '../../../shared/domain/models';
import {
  bindTextField,
  LookupNameField,
  ResourceFormScreen,
  TextField,
  useLookupEntryForm,
} from '../../../shared/ui';
import { createTeamFormSchema, getTeamFormValues } from '../domain/workTeamForm';
import { createTeamRequest } from '../infrastructure/workTeamWrites';
import { RosterSection } from './RosterSection';
import { TeamProcessesSection } from './TeamProcessesSection';

interface WorkTeamEditorProps {
  title: string;
  team: WorkTeam;
  isInUse: boolean;
  otherNames: string[];
}

export function WorkTeamEditor({
  title,
  team,
  isInUse,
  otherNames,
}: WorkTeamEditorProps): ReactElement {
  const { t } = useTranslation();
  const schema = useMemo(() => createTeamFormSchema(otherNames), [otherNames]);
  const { form, ...screenProps } = useLookupEntryForm({
    kind: 'workTeam',
    resource: team,
    getValues: getTeamFormValues,
    schema,
    createRequest: createTeamRequest,
    successMessage: t('workTeams.saved'),
  });

  return (
    <ResourceFormScreen {...screenProps} form={form} title={title}>
      <LookupNameField
        label={t('workTeams.fields.name')}
        placeholder={t('workTeams.fields.namePlaceholder')}
        isInUse={isInUse && form.values.name === team.name}
        {...bindTextField(form, 'name')}
      />
      <TextField
        label={t('workTeams.fields.leader')}
        autoCapitalize="words"
        autoCorrect={false}
        {...bindTextField(form, 'leader')}
      />
      <TeamProcessesSection form={form} />
      <RosterSection form={form} />
    </ResourceFormScreen>
  );
}
