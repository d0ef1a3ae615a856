import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/Button';
import type { IconSource } from '../primitives/Icon';
import { Sheet, type SheetControlProps } from './Sheet';
import { useDeferredAction } from './useDeferredAction';

interface ConfirmSheetProps extends Omit<SheetControlProps, 'onHidden'> {
  icon: IconSource;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after the sheet has closed. */
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const { closeThenRun, runDeferredAction } = useDeferredAction(sheetProps.onClose);
  return (
    <Sheet
      {...sheetProps}
      tone={isDestructive ? 'red' : 'blue'}
      onHidden={runDeferredAction}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => closeThenRun(onConfirm)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={sheetProps.onClose}
          />
        </>
      }
    />
  );
}
