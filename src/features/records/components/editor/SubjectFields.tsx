import { memo, type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkItem } from '../../../../shared/domain/models';
import { WorkItemField } from '../../../work-items';
import { WorkProcessField } from '../../../work-processes';
import { WorkTeamField } from '../../../work-teams';
import { FirstPieceWarning } from '../FirstPieceWarning';
import { RecordLinkCard } from '../RecordLinkCard';
import { bindField, type SectionProps } from './EditorForm';
import { FormTextField } from './FormFields';
import { RecordStakesField } from './RecordStakesField';
import { WorkItemLink } from './WorkItemLink';

const MemoizedWorkItemField = memo(WorkItemField);
const MemoizedWorkProcessField = memo(WorkProcessField);
const MemoizedWorkTeamField = memo(WorkTeamField);

/** The work item, title and stakes, with which every editor opens. */
export function OpeningFields({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { values, errors, changeSubject } = form;
  const selectWorkItem = useCallback(
    (workItem: WorkItem) => changeSubject({ workItemId: workItem.id }),
    [changeSubject],
  );
  return (
    <>
      <MemoizedWorkItemField
        workItemId={values.workItemId}
        error={errors.workItemId}
        onSelect={selectWorkItem}
      />
      {values.workItemId !== null && <WorkItemLink workItemId={values.workItemId} />}
      <FirstPieceWarning
        type={values.type}
        workItemId={values.workItemId}
        workProcess={values.extra.workProcess}
      />
      <FormTextField
        isWrapping
        label={t('records.fields.title')}
        returnKeyType="done"
        {...bindField(form, 'title')}
      />
      <RecordStakesField
        workItemId={values.workItemId}
        stakeFrom={values.stakeFrom}
        stakeTo={values.stakeTo}
        fromError={errors.stakeFrom}
        toError={errors.stakeTo}
        setFieldValue={form.setFieldValue}
      />
    </>
  );
}

function ProcessField({ form }: SectionProps): ReactElement {
  const { values, errors, changeSubject } = form;
  const changeProcess = useCallback(
    (workProcess: string) => changeSubject({ workProcess }),
    [changeSubject],
  );
  return (
    <MemoizedWorkProcessField
      value={values.extra.workProcess}
      error={errors.extra?.workProcess}
      onChange={changeProcess}
    />
  );
}

export function ProcessAndTeamFields({ form }: SectionProps): ReactElement {
  const { values, errors, changeSubject } = form;
  const changeTeam = useCallback(
    (teamName: string) => changeSubject({ teamName }),
    [changeSubject],
  );
  return (
    <>
      <ProcessField form={form} />
      <MemoizedWorkTeamField
        value={values.extra.teamName}
        processName={values.extra.workProcess}
        error={errors.extra?.teamName}
        onChange={changeTeam}
      />
    </>
  );
}

export function ProcessAndSampleFields({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { sampleRecordId } = form.values.extra;
  return (
    <>
      <ProcessField form={form} />
      {sampleRecordId !== null && (
        <RecordLinkCard recordId={sampleRecordId} label={t('firstPiece.sample')} />
      )}
    </>
  );
}
