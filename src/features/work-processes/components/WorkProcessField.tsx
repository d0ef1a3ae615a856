import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { WorkProcess } from '../../../shared/domain/models';
import { isSameName } from '../../../shared/domain/names';
import { type FieldProps, LookupField } from '../../../shared/ui';
import { useWorkProcesses } from '../hooks/useWorkProcesses';
import { listWorkProcesses } from '../infrastructure/workProcessQueries';

interface WorkProcessFieldProps extends FieldProps {
  value: string;
  /** `process` is null for a name that is not in the list. */
  onChange: (name: string, process: WorkProcess | null) => void;
}

export function WorkProcessField({
  label,
  onChange,
  ...fieldProps
}: WorkProcessFieldProps): ReactElement {
  const { t } = useTranslation();
  const { database } = useWorkspace();
  const project = useCurrentProject();
  // The list decides between a text field and a picker, so the first render cannot wait for it.
  const { data: processes = listWorkProcesses(database, project.id) } = useWorkProcesses();
  const activeProcesses = processes.filter(process => !process.archived);
  return (
    <LookupField
      {...fieldProps}
      label={label ?? t('workProcesses.field')}
      choices={activeProcesses.map(({ name }) => ({ value: name, label: name }))}
      onChange={name =>
        onChange(name, activeProcesses.find(process => isSameName(process.name, name)) ?? null)
      }
    />
  );
}
