import KeyRound from 'lucide-react-native/icons/key-round';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../../shared/application/useNow';
import { formatRelativeDay } from '../../../shared/i18n/dateFormats';
import { ConfirmSheet, IconButton, IconTile, ListRow, Spinner, useSheet } from '../../../shared/ui';
import { usePasskeyRemoval } from '../hooks/usePasskeys';
import type { Passkey } from '../infrastructure/passkeyApi';

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const { id, name, createdAt, lastUsedAt } = passkey;
  const { t } = useTranslation();
  const nowMs = useNow();
  const sheet = useSheet();
  const removal = usePasskeyRemoval(id);
  const creationText = t('passkeys.addedOn', { date: formatRelativeDay(createdAt, nowMs) });
  const usageText = lastUsedAt
    ? t('passkeys.lastUsed', { date: formatRelativeDay(lastUsedAt, nowMs) })
    : t('passkeys.neverUsed');

  return (
    <>
      <ListRow
        leading={<IconTile icon={KeyRound} />}
        title={name}
        subtitle={`${creationText}\n${usageText}`}
        trailing={
          removal.isPending ? (
            <Spinner />
          ) : (
            <IconButton
              icon={Trash2}
              color="muted-foreground"
              label={t('passkeys.removal.label', { name })}
              onPress={sheet.open}
            />
          )
        }
      />
      <ConfirmSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        isDestructive
        icon={KeyRound}
        title={t('passkeys.removal.title')}
        message={t('passkeys.removal.message', { name })}
        confirmLabel={t('passkeys.removal.action')}
        onConfirm={removal.mutate}
      />
    </>
  );
}
