import type { ReactElement } from 'react';

import { ClosingFields } from '../../components/editor/CommonSections';
import type { SectionProps } from '../../components/editor/EditorForm';
import { OpeningFields, ProcessAndSampleFields } from '../../components/editor/SubjectFields';

export function QualityCheckFields({ form }: SectionProps): ReactElement {
  return (
    <>
      <OpeningFields form={form} />
      <ProcessAndSampleFields form={form} />
      <ClosingFields form={form} />
    </>
  );
}
