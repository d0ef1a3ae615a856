import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../../shared/application/useLocalQuery';
import { Section } from '../../../../shared/ui';
import { listRaisedInstructionIds, RecordLinkCard } from '../../../records';

export function RaisedInstructions({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: instructionIds = [] } = useLocalQuery(['raisedInstructions', recordId], database =>
    listRaisedInstructionIds(database, recordId),
  );
  if (instructionIds.length === 0) return null;

  return (
    <Section title={t('approvals.detail.raisedInstructions')}>
      {instructionIds.map(id => (
        <RecordLinkCard key={id} recordId={id} />
      ))}
    </Section>
  );
}
