import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosingFields } from '../../components/editor/CommonSections';
import { bindField, type SectionProps } from '../../components/editor/EditorForm';
import { FormTextField } from '../../components/editor/FormFields';
import { OpeningFields } from '../../components/editor/SubjectFields';
import { RecordLinkCard } from '../../components/RecordLinkCard';
import { DueDateField } from './DueDateField';

export function InstructionFields({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { sourceRecordId } = form.values.extra;
  return (
    <>
      {sourceRecordId !== null && (
        <RecordLinkCard recordId={sourceRecordId} label={t('supervision.source')} />
      )}
      <OpeningFields form={form} />
      <FormTextField
        multiline
        label={t('supervision.requirement')}
        placeholder={t('supervision.requirementPlaceholder')}
        {...bindField(form, 'extra.requirement')}
      />
      <DueDateField {...bindField(form, 'dueAt')} />
      <FormTextField
        isWrapping
        label={t('supervision.targetOrg')}
        {...bindField(form, 'extra.targetOrg')}
      />
      <ClosingFields form={form} />
    </>
  );
}
