import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconButton, useSheet } from '../../../../shared/ui';

interface DiscardButtonProps {
  kind: 'deleteDraft' | 'discardChanges';
  onConfirm: () => void;
}

export function DiscardButton({ kind, onConfirm }: DiscardButtonProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const label = t(`records.editor.${kind}.action`);
  return (
    <>
      <IconButton
        icon={Trash2}
        iconSize={20}
        color="muted-foreground"
        label={label}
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
