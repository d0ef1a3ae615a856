import { type ReactElement, useMemo, useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { useRefresh } from '../../../../shared/application/useRefresh';
import { ScreenScrollView } from '../../../../shared/ui';
import { listChangesSinceReturn } from '../../domain/recordChanges';
import type { RecordDetail } from '../../domain/recordDetail';
import type { ReviewedSubmission } from '../../hooks/useReviewedSubmission';
import { RecordActions } from '../actions/RecordActions';
import { UnsentDraftNotice } from '../actions/UnsentDraftNotice';
import { ChangesBanner, ChangesSection } from '../review/ChangesSection';
import { LeadingContent } from './LeadingContent';
import { RecordBody } from './RecordBody';
import { RecordHeading } from './RecordHeading';
import { StatusNotices } from './StatusNotices';
import { Timeline } from './Timeline';

interface RecordDetailViewProps {
  detail: RecordDetail;
  review: ReviewedSubmission;
}

export function RecordDetailView({ detail, review }: RecordDetailViewProps): ReactElement {
  const { record } = detail;
  const refresh = useRefresh();
  const scrollViewRef = useRef<ScrollView>(null);
  const changesAnchorRef = useRef<View>(null);
  const contentRef = useRef<View>(null);
  const changes = useMemo(() => record && listChangesSinceReturn(record), [record]);
  // An instruction's replies are in its timeline, which therefore follows the requirement.
  const isTimelineFirst = detail.content.type === 'instruction';

  const scrollToChanges = (): void => {
    if (!contentRef.current) return;
    changesAnchorRef.current?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top }),
    );
  };

  const reviewLatestVersion = (): void => {
    review.restartReview();
    scrollViewRef.current?.scrollTo({ y: 0 });
  };

  return (
    <>
      <ScreenScrollView ref={scrollViewRef} onRefresh={refresh}>
        <View ref={contentRef} collapsable={false} className="gap-3">
          <RecordHeading detail={detail} />
          <StatusNotices detail={detail} />
          {changes && <ChangesBanner changeCount={changes.length} onPress={scrollToChanges} />}
          {!detail.outboxItem && <UnsentDraftNotice detail={detail} />}
          <LeadingContent detail={detail} />
          {isTimelineFirst && <Timeline detail={detail} />}
          <RecordBody detail={detail} />
          {changes && (
            <View ref={changesAnchorRef} collapsable={false}>
              <ChangesSection changes={changes} returnAction={record?.actions.at(-2)} />
            </View>
          )}
          {!isTimelineFirst && <Timeline detail={detail} />}
        </View>
      </ScreenScrollView>
      <RecordActions
        detail={detail}
        hasUnreviewedChange={review.hasUnreviewedChange}
        onReviewLatest={reviewLatestVersion}
      />
    </>
  );
}
