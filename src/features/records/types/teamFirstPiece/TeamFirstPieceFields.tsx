import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../../shared/application/useLocalQuery';
import { Banner } from '../../../../shared/ui';
import { ClosingFields } from '../../components/editor/CommonSections';
import { bindField, type SectionProps } from '../../components/editor/EditorForm';
import { OpeningFields, ProcessAndTeamFields } from '../../components/editor/SubjectFields';
import { RecordLinkCard } from '../../components/RecordLinkCard';
import { findRecordDocument } from '../../infrastructure/recordQueries';
import { BriefingLinkField } from '../firstPiece/BriefingLinkField';
import { ParametersSection, SampleParametersContext } from '../firstPiece/ParametersSection';

export function TeamFirstPieceFields({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { sampleRecordId, workProcess } = form.values.extra;
  return (
    <>
      <OpeningFields form={form} />
      <ProcessAndTeamFields form={form} />
      {sampleRecordId !== null && (
        <RecordLinkCard recordId={sampleRecordId} label={t('firstPiece.sample')} />
      )}
      {sampleRecordId === null && workProcess !== '' && (
        <Banner
          icon={TriangleAlert}
          tone="amber"
          title={t('firstPiece.noSample.title')}
          message={t('firstPiece.noSample.message')}
        />
      )}
      <BriefingLinkField {...bindField(form, 'extra.briefingRecordId')} />
      <ClosingFields form={form} />
    </>
  );
}

/** The method parameters, each with the value that the sample was approved with. */
export function ComparedParametersSection({ form }: SectionProps): ReactElement {
  const { sampleRecordId } = form.values.extra;
  const { data: sampleParameters } = useLocalQuery(
    ['sampleParameters', sampleRecordId],
    database => {
      const sample = sampleRecordId === null ? null : findRecordDocument(database, sampleRecordId);
      return sample?.type === 'firstPiece' ? sample.extra.parameters : [];
    },
  );
  return (
    <SampleParametersContext value={sampleParameters}>
      <ParametersSection form={form} />
    </SampleParametersContext>
  );
}
