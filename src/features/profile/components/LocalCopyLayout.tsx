import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useNow } from '../../../shared/application/useNow';
import type { AttachedFile } from '../../../shared/domain/models';
import { formatRelativeDateTime } from '../../../shared/i18n/dateFormats';
import {
  ConfirmSheet,
  CopyableText,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Text,
  TextButton,
  useSheet,
} from '../../../shared/ui';
import { AttachmentGallery } from '../../attachments';
import { getProjectName } from '../infrastructure/outboxQueries';

interface LocalCopyLayoutProps {
  projectId: string;
  /** What kind of thing it is, such as a record type. */
  label: string;
  title: string;
  savedAt: string;
  /** Why it is only on this phone. */
  notice: ReactNode;
  text: string;
  files: AttachedFile[];
  /** Called after confirmation. Without it, the copy cannot be discarded. */
  onDiscard?: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

/** Shows work that the server does not have, without needing its project. */
export function LocalCopyLayout(props: LocalCopyLayoutProps): ReactElement {
  const { projectId, label, title, savedAt, notice, text, files, onDiscard, footer, children } =
    props;
  const { t } = useTranslation();
  const nowMs = useNow();
  const discardSheet = useSheet();
  const { data: projectName } = useLocalQuery(['projectName', projectId], database =>
    getProjectName(database, projectId),
  );
  return (
    <Screen>
      <ScreenHeader title={label} subtitle={projectName}>
        {onDiscard && (
          <TextButton
            color="red"
            label={t('profile.actions.discard')}
            onPress={discardSheet.open}
            className="px-2"
          />
        )}
      </ScreenHeader>
      <ScreenScrollView>
        <View className="gap-1">
          <Text variant="title" numberOfLines={3}>
            {title || t('records.untitled')}
          </Text>
          <Text variant="secondary">{formatRelativeDateTime(savedAt, nowMs)}</Text>
        </View>
        {notice}
        <AttachmentGallery files={files} />
        {text !== '' && <CopyableText label={t('profile.item.text')} text={text} />}
        {children}
      </ScreenScrollView>
      {footer}
      <ConfirmSheet
        isVisible={discardSheet.isVisible}
        onClose={discardSheet.close}
        isDestructive
        icon={Trash2}
        title={t('profile.discard.title')}
        message={t('profile.discard.message')}
        confirmLabel={t('profile.discard.confirm')}
        cancelLabel={t('profile.discard.cancel')}
        onConfirm={() => onDiscard?.()}
      />
    </Screen>
  );
}
