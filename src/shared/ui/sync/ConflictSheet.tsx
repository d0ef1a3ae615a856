import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/Button';
import { Sheet, type SheetControlProps } from '../sheets/Sheet';
import { useDeferredAction } from '../sheets/useDeferredAction';
import { CopyableText } from './CopyableText';
import { OUTBOX_STATE_STYLES } from './OutboxStateChip';

export interface ConflictSheetProps extends Omit<SheetControlProps, 'onHidden'> {
  /** What the user typed. */
  localText: string;
  message?: string;
  /** Called after the sheet has closed. */
  onReload: () => void;
}

export function ConflictSheet({
  localText,
  message,
  onReload,
  ...sheetProps
}: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const { closeThenRun, runDeferredAction } = useDeferredAction(sheetProps.onClose);
  return (
    <Sheet
      {...sheetProps}
      {...OUTBOX_STATE_STYLES.conflict}
      title={t('sync.states.conflict')}
      message={message ?? t('sync.conflict.message')}
      onHidden={runDeferredAction}
      footer={
        <>
          <Button
            icon={RefreshCw}
            label={t('sync.conflict.reload')}
            onPress={() => closeThenRun(onReload)}
          />
          <Button variant="secondary" label={t('common.notNow')} onPress={sheetProps.onClose} />
        </>
      }
    >
      {localText !== '' && <CopyableText label={t('sync.conflict.yourText')} text={localText} />}
    </Sheet>
  );
}
