import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useServices } from '../../../shared/application/servicesContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { WorkTeam } from '../../../shared/domain/models';
import { isSameName } from '../../../shared/domain/names';
import { type FieldProps, LookupField, useToast } from '../../../shared/ui';
import { findWorkProcessByName } from '../../work-processes';
import { canEditWorkTeams, describeTeam, isPerformingProcess } from '../domain/workTeams';
import { useWorkTeams } from '../hooks/useWorkTeams';
import { findWorkTeamByName, listWorkTeams } from '../infrastructure/workTeamQueries';
import { createBlankTeam, createTeamRequest } from '../infrastructure/workTeamWrites';

interface WorkTeamFieldProps extends FieldProps {
  value: string;
  /** `team` is null for a name that is not in the list. */
  onChange: (name: string, team: WorkTeam | null) => void;
  /** The teams that perform this process come first. */
  processName?: string;
}

export function WorkTeamField({
  label,
  onChange,
  processName = '',
  ...fieldProps
}: WorkTeamFieldProps): ReactElement {
  const { t } = useTranslation();
  const { operatingSystem } = useServices();
  const { database, enqueueWrite } = useWorkspace();
  const project = useCurrentProject();
  const toast = useToast();
  // The list decides between a text field and a picker, so the first render cannot wait for it.
  const { data: teams = listWorkTeams(database, project.id) } = useWorkTeams();
  const getRank = (team: WorkTeam): number => (isPerformingProcess(team, processName) ? 0 : 1);
  const activeTeams = teams
    .filter(team => !team.archived)
    .sort((first, second) => getRank(first) - getRank(second));

  const createTeam = (name: string): WorkTeam => {
    const process = findWorkProcessByName(database, project.id, processName);
    const team = {
      ...createBlankTeam(operatingSystem.createUuid(), project.id),
      name,
      workProcesses: process ? [process.name] : [],
    };
    enqueueWrite(createTeamRequest(team));
    return team;
  };

  const addTeam = (name: string): void => {
    try {
      // The name may belong to an archived team, or to the one that the previous tap added.
      const team = findWorkTeamByName(database, project.id, name) ?? createTeam(name);
      onChange(team.name, team);
    } catch (error) {
      toast.showError(error);
    }
  };

  return (
    <LookupField
      {...fieldProps}
      label={label ?? t('workTeams.field')}
      choices={activeTeams.map(team => ({
        value: team.name,
        label: team.name,
        description: describeTeam(team),
      }))}
      onChange={name =>
        onChange(name, activeTeams.find(team => isSameName(team.name, name)) ?? null)
      }
      addition={
        canEditWorkTeams(project)
          ? { getLabel: name => t('workTeams.addNamed', { name }), onAdd: addTeam }
          : undefined
      }
    />
  );
}
