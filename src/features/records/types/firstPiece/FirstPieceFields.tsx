import type { ReactElement } from 'react';

import { ClosingFields } from '../../components/editor/CommonSections';
import { bindField, type SectionProps } from '../../components/editor/EditorForm';
import { OpeningFields, ProcessAndTeamFields } from '../../components/editor/SubjectFields';
import { BriefingLinkField } from './BriefingLinkField';

export function FirstPieceFields({ form }: SectionProps): ReactElement {
  return (
    <>
      <OpeningFields form={form} />
      <ProcessAndTeamFields form={form} />
      <BriefingLinkField {...bindField(form, 'extra.briefingRecordId')} />
      <ClosingFields form={form} />
    </>
  );
}
