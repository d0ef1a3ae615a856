import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { isSameName } from '../../../shared/domain/names';
import { formatStakeRange, isOutsideRange } from '../../../shared/domain/stakes';
import { NEW_VERSION } from '../../../shared/infrastructure/outbox/operations';
import {
  bindTextField,
  ResourceFormScreen,
  Section,
  StakeRangeField,
  TextField,
  useResourceForm,
} from '../../../shared/ui';
import { useWorkProcesses, WorkProcessField } from '../../work-processes';
import {
  getEnclosingRange,
  getWorkItemFormValues,
  workItemFormSchema,
} from '../domain/workItemForm';
import { formatWorkItemPath } from '../domain/workItemText';
import type { WorkItemWithAncestors } from '../infrastructure/workItemQueries';
import { createWorkItemRequest } from '../infrastructure/workItemWrites';

export function WorkItemEditor({ workItem, ancestors }: WorkItemWithAncestors): ReactElement {
  const { t } = useTranslation();
  const bounds = getEnclosingRange(useCurrentProject(), ancestors.at(-1));
  const isNew = workItem.version === NEW_VERSION;
  const { form, conflictSheet } = useResourceForm({
    resource: workItem,
    getValues: getWorkItemFormValues,
    schema: workItemFormSchema,
    createRequest: createWorkItemRequest,
    successMessage: t(isNew ? 'workItems.toasts.added' : 'workItems.toasts.saved'),
  });
  const rangeWarning = isOutsideRange(form.values, bounds)
    ? t('workItems.editor.outsideRange', { name: bounds.name, range: formatStakeRange(bounds) })
    : undefined;
  const { data: processes } = useWorkProcesses();
  const { workProcess } = form.values;
  const isProcessUnknown =
    workProcess !== '' && processes?.every(({ name }) => !isSameName(name, workProcess));

  return (
    <ResourceFormScreen
      form={form}
      conflictSheet={conflictSheet}
      title={t(`workItems.editor.${isNew ? 'newTitles' : 'editTitles'}.${workItem.level}`)}
      subtitle={formatWorkItemPath(ancestors.map(ancestor => ancestor.name))}
    >
      <TextField
        label={t('workItems.editor.name')}
        placeholder={t(`workItems.editor.namePlaceholders.${workItem.level}`)}
        isWrapping
        autoFocus={isNew}
        returnKeyType="done"
        {...bindTextField(form, 'name')}
      />
      <StakeRangeField
        from={{ label: t('workItems.editor.stakeFrom'), ...bindTextField(form, 'stakeFrom') }}
        to={{ label: t('workItems.editor.stakeTo'), ...bindTextField(form, 'stakeTo') }}
        warning={rangeWarning}
      />
      <Section title={t('workItems.editor.optional')}>
        <WorkProcessField
          label={t('workItems.editor.workProcess')}
          hint={t('workItems.editor.workProcessHint')}
          warning={isProcessUnknown ? t('workItems.editor.unknownProcess') : undefined}
          value={workProcess}
          error={form.errors.workProcess}
          onChange={name => void form.setFieldValue('workProcess', name)}
        />
        <TextField
          label={t('workItems.editor.code')}
          isMonospaced
          autoCapitalize="characters"
          autoCorrect={false}
          {...bindTextField(form, 'code')}
        />
        <TextField
          label={t('workItems.editor.alignment')}
          hint={t('workItems.editor.alignmentHint')}
          isMonospaced
          autoCapitalize="characters"
          autoCorrect={false}
          {...bindTextField(form, 'alignment')}
        />
      </Section>
    </ResourceFormScreen>
  );
}
