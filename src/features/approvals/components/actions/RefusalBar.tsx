import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { retryWrites } from '../../../../shared/application/refusedWrites';
import { describeFailure } from '../../../../shared/i18n/describeError';
import type { OutboxItem } from '../../../../shared/infrastructure/database/schema/localTables';
import {
  ActionBar,
  Banner,
  Button,
  IconButton,
  OUTBOX_STATE_STYLES,
  useSheet,
} from '../../../../shared/ui';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { discardRefusedWrite } from '../../infrastructure/actionWrites';
import { DiscardSheet } from './DiscardSheet';

interface RefusalBarProps {
  item: OutboxItem;
  /** Absent when the user can no longer make this write. */
  onCorrect?: () => void;
  onDiscarded?: () => void;
}

/** Why the server refused a submission, decision or reply, with Discard, Try again and Correct. */
export function RefusalBar({ item, onCorrect, onDiscarded }: RefusalBarProps): ReactElement {
  const { t } = useTranslation();
  const runWrite = useLocalWrite();
  const discardSheet = useSheet();

  return (
    <ActionBar>
      <View className="flex-1 gap-2.5">
        <Banner
          {...OUTBOX_STATE_STYLES.failed}
          message={describeFailure(item.lastError?.code ?? 'unexpected')}
        />
        <View className="flex-row flex-wrap gap-2.5">
          <IconButton
            isOutlined
            icon={Trash2}
            color="red"
            label={t('approvals.discard.action')}
            onPress={discardSheet.open}
          />
          <Button
            className="grow"
            variant={onCorrect ? 'secondary' : 'primary'}
            label={t('common.tryAgain')}
            onPress={() => runWrite(workspace => retryWrites(workspace, item.entityId))}
          />
          {onCorrect && (
            <Button className="grow" label={t('approvals.refusal.correct')} onPress={onCorrect} />
          )}
        </View>
      </View>
      <DiscardSheet
        sheet={discardSheet}
        onConfirm={() =>
          runWrite(workspace => {
            discardRefusedWrite(workspace, item);
            onDiscarded?.();
          })
        }
      />
    </ActionBar>
  );
}
