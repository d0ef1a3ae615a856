import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../../shared/application/projectContext';
import type { OutboxItem } from '../../../../shared/infrastructure/database/schema/localTables';
import { ConfirmSheet, useSheet } from '../../../../shared/ui';
import { reopenSubmission, type RequestedAction } from '../../../records';
import { type Decision, isRequiredPhotoMissing } from '../../domain/actionRules';
import { canCorrectWrite, canDecide, type RecordDetail } from '../../domain/recordDetail';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { ConflictBar } from './ConflictBar';
import { DecisionSheet } from './DecisionSheet';
import { NextRecordBar } from './NextRecordBar';
import { RefusalBar } from './RefusalBar';
import { UnreviewedChangeBar } from './UnreviewedChangeBar';
import { WorkflowBar } from './WorkflowBar';

interface RecordActionsProps {
  detail: RecordDetail;
  hasUnreviewedChange: boolean;
  /** Called when the user asks for the version that has replaced the one they were reading. */
  onReviewLatest: () => void;
}

/** The bar below a record, and the sheets that it opens. */
export function RecordActions({
  detail,
  hasUnreviewedChange,
  onReviewLatest,
}: RecordActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useCurrentProject();
  const runWrite = useLocalWrite();
  const { openEditor, openReply } = useRecordNavigation(detail.id);
  const photoSheet = useSheet();
  const [decision, setDecision] = useState<Decision | null>(null);
  const { record, outboxItem, allowedActions } = detail;
  const [wasDecidable, setWasDecidable] = useState(false);
  if (!wasDecidable && canDecide(detail)) setWasDecidable(true);

  const startAction = (action: RequestedAction): void => {
    if (action === 'submit') openEditor();
    else if (action === 'reply') openReply();
    else if (action === 'approve' && record && isRequiredPhotoMissing(record)) photoSheet.open();
    else setDecision(action);
  };

  const correctWrite = (item: OutboxItem): void => {
    if (item.payload.kind === 'action') return startAction(item.payload.action);
    runWrite(workspace => {
      reopenSubmission(workspace, item);
      openEditor();
    });
  };

  const renderBar = (): ReactNode => {
    if (outboxItem?.state === 'conflict') {
      return <ConflictBar item={outboxItem} record={record} onReloaded={onReviewLatest} />;
    }
    if (hasUnreviewedChange) return <UnreviewedChangeBar onReview={onReviewLatest} />;
    if (outboxItem?.state === 'failed') {
      return (
        <RefusalBar
          item={outboxItem}
          onCorrect={canCorrectWrite(detail, project) ? () => correctWrite(outboxItem) : undefined}
          onDiscarded={record ? undefined : navigation.goBack}
        />
      );
    }
    if (wasDecidable && allowedActions.length === 0) return <NextRecordBar recordId={detail.id} />;
    return <WorkflowBar detail={detail} onStart={startAction} />;
  };

  return (
    <>
      {renderBar()}
      {record && decision && (
        <DecisionSheet
          key={decision}
          record={record}
          decision={decision}
          onReviewLatest={onReviewLatest}
          onHidden={() => setDecision(null)}
        />
      )}
      <ConfirmSheet
        isVisible={photoSheet.isVisible}
        onClose={photoSheet.close}
        icon={ImageOff}
        title={t('approvals.photoRequired.title')}
        message={t('errors.photo_required')}
        confirmLabel={t('approvals.photoRequired.return')}
        onConfirm={() => setDecision('return')}
      />
    </>
  );
}
