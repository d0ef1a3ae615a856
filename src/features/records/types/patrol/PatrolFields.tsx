import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosingFields } from '../../components/editor/CommonSections';
import { bindField, type SectionProps } from '../../components/editor/EditorForm';
import { FormTextField } from '../../components/editor/FormFields';
import { OpeningFields } from '../../components/editor/SubjectFields';

export function PatrolFields({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <OpeningFields form={form} />
      <FormTextField
        multiline
        label={t('supervision.findings')}
        placeholder={t('supervision.findingsPlaceholder')}
        hint={t('supervision.findingsHint')}
        {...bindField(form, 'extra.findings')}
      />
      <ClosingFields form={form} />
    </>
  );
}
