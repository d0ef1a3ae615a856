import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosingFields } from '../../components/editor/CommonSections';
import { bindField, type SectionProps } from '../../components/editor/EditorForm';
import { FormTextField, FormTimeField } from '../../components/editor/FormFields';
import { OpeningFields } from '../../components/editor/SubjectFields';
import { StandbyTimer } from './StandbyTimer';

export function StandbyFields({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { startAt, endAt } = form.values.extra;
  return (
    <>
      <StandbyTimer startAt={startAt} endAt={endAt} setFieldValue={form.setFieldValue} />
      <OpeningFields form={form} />
      <FormTextField
        isWrapping
        label={t('supervision.operation')}
        placeholder={t('supervision.operationPlaceholder')}
        {...bindField(form, 'extra.operation')}
      />
      <FormTimeField label={t('supervision.startAt')} {...bindField(form, 'extra.startAt')} />
      <FormTimeField label={t('supervision.endAt')} {...bindField(form, 'extra.endAt')} />
      <ClosingFields form={form} hasTime={false} />
    </>
  );
}
