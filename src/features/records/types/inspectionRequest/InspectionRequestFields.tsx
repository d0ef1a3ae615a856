import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosingFields } from '../../components/editor/CommonSections';
import { bindField, type SectionProps } from '../../components/editor/EditorForm';
import { FormTimeField } from '../../components/editor/FormFields';
import { OpeningFields, ProcessAndSampleFields } from '../../components/editor/SubjectFields';

export function InspectionRequestFields({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <OpeningFields form={form} />
      <FormTimeField
        label={t('inspections.requestedFor')}
        hint={t('inspections.requestedForHint')}
        {...bindField(form, 'extra.requestedFor')}
      />
      <ProcessAndSampleFields form={form} />
      <ClosingFields form={form} />
    </>
  );
}
