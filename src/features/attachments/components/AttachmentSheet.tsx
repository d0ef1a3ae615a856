import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AttachedFile } from '../../../shared/domain/models';
import {
  Banner,
  Button,
  ConfirmSheet,
  Icon,
  Sheet,
  type SheetControlProps,
  TextField,
  Touchable,
  useDeferredAction,
  useSheet,
} from '../../../shared/ui';
import { MAX_CAPTION_LENGTH } from '../domain/fileRules';
import { useFileProblem } from '../hooks/useFileProblem';
import { PdfFirstPage } from './PdfFirstPage';
import { PdfViewerModal } from './PdfViewerModal';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

interface AttachmentSheetProps extends Omit<SheetControlProps, 'onHidden'> {
  file: AttachedFile;
  title: string;
  isRefused: boolean;
  onCaptionChange: (caption: string) => void;
  onRemove: () => void;
}

/** One file of a draft: its preview, its caption and its removal. */
export function AttachmentSheet({
  file,
  isRefused,
  onCaptionChange,
  onRemove,
  ...sheetProps
}: AttachmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const problem = useFileProblem(file, isRefused);
  const viewer = useSheet();
  const removalSheet = useSheet();
  const { closeThenRun, runDeferredAction } = useDeferredAction(sheetProps.onClose);
  const isPdf = file.kind === 'pdf';
  return (
    <Sheet
      {...sheetProps}
      onHidden={runDeferredAction}
      footer={
        <View className="flex-row gap-2.5">
          <Button
            variant="destructive"
            icon={Trash2}
            label={t('common.remove')}
            onPress={removalSheet.open}
            className="flex-1"
          />
          <Button label={t('common.done')} onPress={sheetProps.onClose} className="flex-1" />
        </View>
      }
    >
      {problem && (
        <Banner
          icon={TriangleAlert}
          tone="red"
          message={t(`attachments.problems.${problem}.message`)}
        />
      )}
      {/* Above the preview, where the keyboard cannot cover it. */}
      <TextField
        label={t('attachments.details.caption')}
        placeholder={t('attachments.details.captionPlaceholder')}
        maxLength={MAX_CAPTION_LENGTH}
        returnKeyType="done"
        value={file.caption}
        onChangeText={onCaptionChange}
        onSubmitEditing={sheetProps.onClose}
      />
      <Touchable aria-label={t('attachments.details.open')} onPress={viewer.open} className="h-56">
        {isPdf ? (
          <PdfFirstPage file={file} className="flex-1 rounded-card" />
        ) : (
          <PhotoImage photoId={file.id} variant="preview" className="flex-1 rounded-card" />
        )}
        <View className="absolute bottom-2 right-2 rounded-full bg-scrim p-2.5">
          <Icon icon={Maximize2} size={16} color="on-primary" />
        </View>
      </Touchable>
      {viewer.isVisible && isPdf && <PdfViewerModal file={file} onClose={viewer.close} />}
      {viewer.isVisible && !isPdf && (
        <PhotoViewer photos={[file]} initialIndex={0} onClose={viewer.close} />
      )}
      <ConfirmSheet
        isVisible={removalSheet.isVisible}
        onClose={removalSheet.close}
        isDestructive
        icon={Trash2}
        title={t('attachments.details.removeTitle', { name: sheetProps.title })}
        message={t(
          isPdf ? 'attachments.details.removePdfMessage' : 'attachments.details.removePhotoMessage',
        )}
        confirmLabel={t(
          isPdf ? 'attachments.details.removePdf' : 'attachments.details.removePhoto',
        )}
        onConfirm={() => closeThenRun(onRemove)}
      />
    </Sheet>
  );
}
