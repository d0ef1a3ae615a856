import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, type SheetState } from '../../../../shared/ui';

interface DiscardSheetProps {
  sheet: SheetState;
  onConfirm: () => void;
}

export function DiscardSheet({ sheet, onConfirm }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      isVisible={sheet.isVisible}
      onClose={sheet.close}
      icon={Trash2}
      title={t('approvals.discard.title')}
      message={t('approvals.discard.message')}
      confirmLabel={t('approvals.discard.action')}
      onConfirm={onConfirm}
    />
  );
}
