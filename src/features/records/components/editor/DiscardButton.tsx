import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconButton, useSheet } from '../../../../shared/ui';

interface DiscardButtonProps {
  kind: 'deleteDraft' | 'discardChanges';
  isDisabled?: boolean;
  onConfirm: () => void;
}

export function DiscardButton({ kind, isDisabled, onConfirm }: DiscardButtonProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <IconButton
        icon={Trash2}
        iconSize={20}
        color="muted-foreground"
        label={t(`records.editor.${kind}.action`)}
        isDisabled={isDisabled}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        isDestructive
        icon={Trash2}
        title={t(`records.editor.${kind}.title`)}
        message={t(`records.editor.${kind}.message`)}
        confirmLabel={t(`records.editor.${kind}.confirm`)}
        onConfirm={onConfirm}
      />
    </>
  );
}
