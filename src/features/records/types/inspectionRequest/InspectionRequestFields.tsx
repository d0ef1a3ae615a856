import type { ReactElement } from 'react';

import { ClosingFields } from '../../components/editor/CommonSections';
import { bindField, type SectionProps } from '../../components/editor/EditorForm';
import { OpeningFields, ProcessAndSampleFields } from '../../components/editor/SubjectFields';
import { RequestedTimeField } from './RequestedTimeField';

export function InspectionRequestFields({ form }: SectionProps): ReactElement {
  return (
    <>
      <OpeningFields form={form} />
      <RequestedTimeField {...bindField(form, 'extra.requestedFor')} />
      <ProcessAndSampleFields form={form} />
      <ClosingFields form={form} />
    </>
  );
}
