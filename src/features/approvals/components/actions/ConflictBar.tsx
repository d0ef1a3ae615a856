import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { reloadAfterConflict } from '../../../../shared/application/refusedWrites';
import type { QualityRecord } from '../../../../shared/domain/models';
import type { OutboxItem } from '../../../../shared/infrastructure/database/schema/localTables';
import { getOperationText } from '../../../../shared/infrastructure/outbox/getOperationText';
import { ActionBar, Button, ConflictSheet, OUTBOX_STATE_STYLES } from '../../../../shared/ui';
import { getLatestActionTexts } from '../../domain/recordDetail';
import { useLocalWrite } from '../../hooks/useLocalWrite';

interface ConflictBarProps {
  item: OutboxItem;
  record: QualityRecord | null;
  onReloaded: () => void;
}

/** Opens "Changed by someone else" when it is mounted, and offers it again until the user reloads. */
export function ConflictBar({ item, record, onReloaded }: ConflictBarProps): ReactElement {
  const { t } = useTranslation();
  const runWrite = useLocalWrite();
  const isFocused = useIsFocused();
  const [isDismissed, setIsDismissed] = useState(false);
  const { payload } = item;
  const isAction = payload.kind === 'action';
  // The action that came first is known only after the pull that follows the conflict.
  const actionMessage =
    isAction && record && record.version > payload.version
      ? t('approvals.conflict.superseded', getLatestActionTexts(record))
      : t('approvals.conflict.message');

  return (
    <>
      <ActionBar>
        <Button
          className="flex-1"
          icon={OUTBOX_STATE_STYLES.conflict.icon}
          label={t('approvals.conflict.open')}
          onPress={() => setIsDismissed(false)}
        />
      </ActionBar>
      <ConflictSheet
        isVisible={isFocused && !isDismissed}
        onClose={() => setIsDismissed(true)}
        message={isAction ? actionMessage : undefined}
        localText={isAction ? payload.comment : getOperationText(payload)}
        onReload={() =>
          runWrite(workspace => {
            reloadAfterConflict(workspace, item.entityId);
            onReloaded();
          })
        }
      />
    </>
  );
}
