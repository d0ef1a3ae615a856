import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QualityRecord } from '../../../../shared/domain/models';
import { describeFailure } from '../../../../shared/i18n/describeError';
import type { OutboxFailure } from '../../../../shared/infrastructure/outbox/operations';
import { Banner } from '../../../../shared/ui';

interface CorrectionNoticesProps {
  record: QualityRecord | null;
  refusal: OutboxFailure | null;
}

/** What the author has to correct: the supervisor's return comment and the server's refusal. */
export const CorrectionNotices = memo(function CorrectionNotices({
  record,
  refusal,
}: CorrectionNoticesProps): ReactElement {
  const { t } = useTranslation();
  const lastAction = record?.actions.at(-1);
  return (
    <>
      {refusal && (
        <Banner
          icon={CloudAlert}
          tone="red"
          title={t('records.editor.refused')}
          message={describeFailure(refusal.code)}
        />
      )}
      {lastAction?.action === 'return' && (
        <Banner
          icon={Undo2}
          tone="amber"
          title={t('records.editor.returnedBy', { name: lastAction.actorName })}
          message={lastAction.comment}
        />
      )}
    </>
  );
});
