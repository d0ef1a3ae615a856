import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OutboxRequest } from '../../infrastructure/outbox/outboxStore';
import { IconButton } from '../buttons/IconButton';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { type MenuAction, MenuSheet } from '../sheets/MenuSheet';
import { useSheet } from '../sheets/useSheet';
import { useWriteWithFeedback } from '../sync/useWriteWithFeedback';
import type { LookupEntry } from './LookupList';

interface LookupEntryMenuProps<Entry> {
  entry: Entry;
  entity: 'workProcess' | 'workTeam';
  /** An entry that a submitted record names can be archived, but not deleted. */
  isInUse: boolean;
  createRequest: (entry: Entry) => OutboxRequest;
}

/** A button for the ActionBar of the entry's own screen, which closes when the entry is deleted. */
export function LookupEntryMenu<Entry extends LookupEntry>({
  entry,
  entity,
  isInUse,
  createRequest,
}: LookupEntryMenuProps<Entry>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const write = useWriteWithFeedback();
  const menuSheet = useSheet();
  const deletionSheet = useSheet();

  const toggleArchived = (): void =>
    write.mutate({
      request: createRequest({ ...entry, archived: !entry.archived }),
      successMessage: t(entry.archived ? 'common.lookup.restored' : 'common.lookup.archived'),
    });

  const deleteEntry = (): void => {
    write.mutate({
      request: { ...createRequest(entry), payload: { kind: 'delete', entity } },
      successMessage: t('common.lookup.deleted'),
    });
    navigation.goBack();
  };

  const archiveKey = entry.archived ? 'restore' : 'archive';
  const archiveAction: MenuAction = {
    label: t(`common.lookup.${archiveKey}`),
    description: t(`common.lookup.${archiveKey}Hint`),
    icon: entry.archived ? ArchiveRestore : Archive,
    tone: 'amber',
    onPress: toggleArchived,
  };
  const deleteAction: MenuAction = {
    label: t('common.delete'),
    icon: Trash2,
    tone: 'red',
    onPress: deletionSheet.open,
  };

  return (
    <>
      <IconButton
        isOutlined
        icon={Ellipsis}
        label={t('common.more')}
        isDisabled={write.isPending}
        onPress={menuSheet.open}
      />
      <MenuSheet
        isVisible={menuSheet.isVisible}
        onClose={menuSheet.close}
        title={entry.name}
        message={isInUse && !entry.archived ? t('errors.name_in_use') : undefined}
        actions={isInUse ? [archiveAction] : [archiveAction, deleteAction]}
      />
      <ConfirmSheet
        isVisible={deletionSheet.isVisible}
        onClose={deletionSheet.close}
        isDestructive
        icon={Trash2}
        title={t('common.lookup.deleteTitle', { name: entry.name })}
        message={t('common.lookup.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteEntry}
      />
    </>
  );
}
