import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LONG_TEXT_LENGTH } from '../../../../shared/domain/limits';
import { Banner, ConfirmSheet, type IconSource, type SheetState } from '../../../../shared/ui';
import type { SubmissionKind } from '../../domain/recordLabels';
import { bindField, type SectionProps } from './EditorForm';
import { FormTextField } from './FormFields';

export const SUBMISSION_ICONS: Record<SubmissionKind, IconSource> = {
  submit: Send,
  resubmit: Send,
  issue: Megaphone,
  finalize: LockKeyhole,
};

interface SubmitSheetProps extends SectionProps {
  sheet: SheetState;
  kind: SubmissionKind;
  warnings: string[];
  onConfirm: () => void;
}

export function SubmitSheet({
  form,
  sheet,
  kind,
  warnings,
  onConfirm,
}: SubmitSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isVisible={sheet.isVisible}
      onClose={sheet.close}
      icon={SUBMISSION_ICONS[kind]}
      title={t(`records.submission.${kind}.title`)}
      message={t(`records.submission.${kind}.message`)}
      confirmLabel={t(`records.submission.${kind}.confirm`)}
      cancelLabel={t('common.unsavedChanges.keepEditing')}
      onConfirm={onConfirm}
    >
      {warnings.map(warning => (
        <Banner key={warning} icon={TriangleAlert} tone="amber" message={warning} />
      ))}
      <FormTextField
        isWrapping
        label={t('records.submission.comment')}
        maxLength={MAX_LONG_TEXT_LENGTH}
        {...bindField(form, 'comment')}
      />
    </ConfirmSheet>
  );
}
