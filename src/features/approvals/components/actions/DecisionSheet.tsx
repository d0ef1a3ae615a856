import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QualityRecord } from '../../../../shared/domain/models';
import { describeError } from '../../../../shared/i18n/describeError';
import {
  Banner,
  bindTextField,
  Button,
  CopyableText,
  OUTBOX_STATE_STYLES,
  Sheet,
  TextField,
} from '../../../../shared/ui';
import {
  type Decision,
  getActionKind,
  isOverride,
  isRequiredPhotoMissing,
} from '../../domain/actionRules';
import { getLatestActionTexts } from '../../domain/recordDetail';
import { useActionForm } from '../../hooks/useActionForm';
import { ACTION_STYLES } from '../actionStyles';
import { ApprovalFindings } from './ApprovalFindings';
import { DoubleTapGuard } from './DoubleTapGuard';

interface DecisionSheetProps {
  record: QualityRecord;
  decision: Decision;
  onReviewLatest: () => void;
  onHidden: () => void;
}

/** Opens when it is mounted, which is when the version to decide on is fixed. */
export function DecisionSheet({
  record,
  decision,
  onReviewLatest,
  onHidden,
}: DecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const closeSheet = (): void => setIsVisible(false);
  const { form, isOutdated, storageError } = useActionForm({
    record,
    action: decision,
    suggestedComment:
      decision === 'return' && isRequiredPhotoMissing(record)
        ? t('approvals.photoRequired.comment')
        : '',
    onSent: closeSheet,
  });
  const sheetProps = { isVisible, onClose: closeSheet, onHidden };

  if (isOutdated) {
    const { comment } = form.values;
    const reviewLatestVersion = (): void => {
      closeSheet();
      onReviewLatest();
    };
    return (
      <Sheet
        {...sheetProps}
        {...OUTBOX_STATE_STYLES.conflict}
        title={t('sync.states.conflict')}
        message={t('approvals.outdated.message', getLatestActionTexts(record))}
        footer={<Button label={t('approvals.outdated.review')} onPress={reviewLatestVersion} />}
      >
        {comment !== '' && <CopyableText label={t('sync.conflict.yourText')} text={comment} />}
      </Sheet>
    );
  }

  const kind = getActionKind(record.type, decision);
  const textKey = isOverride(record, decision) ? 'override' : kind;
  const isCommentOptional = textKey === 'approve' || textKey === 'close';
  const findings = decision === 'approve' && <ApprovalFindings record={record} />;
  const confirmButton = (
    <Button
      icon={ACTION_STYLES[decision].icon}
      variant={decision === 'reject' ? 'destructive' : 'primary'}
      label={t(`approvals.actions.${textKey}.confirm`)}
      onPress={form.handleSubmit}
    />
  );

  return (
    <Sheet
      {...sheetProps}
      title={t(`approvals.actions.${textKey}.title`, { serialNo: record.serialNo })}
      message={t(`approvals.actions.${textKey}.message`)}
      footer={isCommentOptional ? <DoubleTapGuard>{confirmButton}</DoubleTapGuard> : confirmButton}
    >
      {storageError && (
        <Banner icon={CircleAlert} tone="red" message={describeError(storageError)} />
      )}
      {isCommentOptional && findings}
      <TextField
        multiline
        // The keyboard would cover the findings of an override.
        autoFocus={!isCommentOptional && !findings}
        label={t(`approvals.actions.${textKey}.comment`)}
        {...bindTextField(form, 'comment')}
      />
      {/* A required comment comes first, so that many findings never push its error out of view. */}
      {!isCommentOptional && findings}
    </Sheet>
  );
}
