import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { WorkItem } from '../../../shared/domain/models';
import { type FieldProps, SelectField, useSheet } from '../../../shared/ui';
import { formatWorkItemPath } from '../domain/workItemText';
import { getWorkItemPaths } from '../infrastructure/workItemQueries';
import { WorkItemPickerSheet } from './WorkItemPickerSheet';

interface WorkItemFieldProps extends FieldProps {
  workItemId: string | null;
  onSelect: (workItem: WorkItem) => void;
}

export function WorkItemField({
  label,
  workItemId,
  onSelect,
  ...fieldProps
}: WorkItemFieldProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { data: path = [] } = useLocalQuery(
    ['workItemFieldPath', workItemId],
    database => (workItemId && getWorkItemPaths(database, [workItemId]).get(workItemId)) || [],
    { shouldKeepPreviousData: true },
  );
  return (
    <>
      <SelectField
        {...fieldProps}
        label={label ?? t('workItems.fieldLabel')}
        valueText={path.at(-1) ?? ''}
        valueDescription={formatWorkItemPath(path.slice(0, -1))}
        placeholder={t('common.choose')}
        onPress={sheet.open}
      />
      <WorkItemPickerSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        selectedId={workItemId}
        onSelect={onSelect}
      />
    </>
  );
}
