import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../../../shared/application/useNow';
import { ClosingFields } from '../../components/editor/CommonSections';
import { bindField, type SectionProps } from '../../components/editor/EditorForm';
import { FormTimeField } from '../../components/editor/FormFields';
import { OpeningFields, ProcessAndSampleFields } from '../../components/editor/SubjectFields';

export function InspectionRequestFields({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { requestedFor } = form.values.extra;
  // Compared by day, because a time earlier today means that the work is ready now.
  const isPast = requestedFor !== null && dayjs(requestedFor).isBefore(nowMs, 'day');
  return (
    <>
      <OpeningFields form={form} />
      <FormTimeField
        label={t('inspections.requestedFor')}
        hint={t('inspections.requestedForHint')}
        warning={isPast ? t('inspections.pastRequestedFor') : undefined}
        {...bindField(form, 'extra.requestedFor')}
      />
      <ProcessAndSampleFields form={form} />
      <ClosingFields form={form} />
    </>
  );
}
