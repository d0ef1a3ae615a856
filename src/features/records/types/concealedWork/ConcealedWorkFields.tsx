import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosingFields } from '../../components/editor/CommonSections';
import { bindField, type SectionProps } from '../../components/editor/EditorForm';
import { FormTextField } from '../../components/editor/FormFields';
import { OpeningFields, ProcessAndSampleFields } from '../../components/editor/SubjectFields';

export function ConcealedWorkFields({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <OpeningFields form={form} />
      <FormTextField
        isWrapping
        label={t('inspections.coveringWork')}
        placeholder={t('inspections.coveringWorkPlaceholder')}
        {...bindField(form, 'extra.coveringWork')}
      />
      <ProcessAndSampleFields form={form} />
      <ClosingFields form={form} />
    </>
  );
}
