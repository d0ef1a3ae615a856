import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MainScreenProps } from '../../../shared/navigation/routes';
import { IconButton, QueryView, Screen, ScreenHeader, SyncBanner, Text } from '../../../shared/ui';
import { AbsentRecordView } from '../components/detail/AbsentRecordView';
import { RecordDetailView } from '../components/detail/RecordDetailView';
import { useRecordDetail } from '../hooks/useRecordDetail';
import { useRecordNavigation } from '../hooks/useRecordNavigation';
import { useReviewedSubmission } from '../hooks/useReviewedSubmission';

export function RecordDetailScreen({ route }: MainScreenProps<'RecordDetail'>): ReactElement {
  const { t } = useTranslation();
  const { recordId } = route.params;
  const query = useRecordDetail(recordId);
  const { openDocument } = useRecordNavigation(recordId);
  const detail = typeof query.data === 'object' ? query.data : null;
  // The view unmounts while a resync has removed the record, and the review must outlive that.
  const review = useReviewedSubmission(detail);
  const serialNo = detail?.record?.serialNo;

  return (
    <Screen>
      <ScreenHeader
        title={t(
          detail ? `records.types.${detail.content.type}.name` : 'records.editor.fallbackTitle',
        )}
        subtitle={serialNo && <Text variant="mono">{serialNo}</Text>}
      >
        {detail && (
          <IconButton icon={Share} label={t('approvals.detail.share')} onPress={openDocument} />
        )}
      </ScreenHeader>
      <SyncBanner />
      <QueryView query={query}>
        {result =>
          typeof result === 'string' ? (
            <AbsentRecordView recordId={recordId} reason={result} />
          ) : (
            <RecordDetailView key={result.id} detail={result} review={review} />
          )
        }
      </QueryView>
    </Screen>
  );
}
