import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Images from 'lucide-react-native/icons/images';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Field, Section, useSheet } from '../../../shared/ui';
import { MAX_ATTACHMENT_COUNT } from '../domain/fileRules';
import { getFileTitle } from '../domain/fileTitles';
import { type PickerCallbacks, useAttachmentPickers } from '../hooks/useAttachmentPickers';
import { type FileListProps, useFileListEditor } from '../hooks/useFileListEditor';
import { AttachmentSheet } from './AttachmentSheet';
import { FileTile, PendingTile, PickerTile } from './AttachmentTiles';
import { CameraProblemSheet } from './CameraProblemSheet';

interface AttachmentsFieldProps extends FileListProps, PickerCallbacks {
  maxCount?: number;
  canAddPdfs?: boolean;
  /** The file that the latest upload failed on. */
  problemFileId?: string;
  error?: string;
  hint?: string;
}

export const AttachmentsField = memo(function AttachmentsField({
  files,
  onChange,
  maxCount = MAX_ATTACHMENT_COUNT,
  canAddPdfs = true,
  problemFileId,
  error,
  hint,
  ...pickerCallbacks
}: AttachmentsFieldProps): ReactElement {
  const { t } = useTranslation();
  const listEditor = useFileListEditor({ files, onChange });
  const pickers = useAttachmentPickers({
    ...pickerCallbacks,
    freeCount: maxCount - files.length,
    onImport: listEditor.appendFile,
  });
  const sheet = useSheet();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedFile = files.find(file => file.id === selectedId);
  const titleKey = canAddPdfs ? 'attachments.field.title' : 'attachments.field.photosTitle';

  return (
    <Section title={t(titleKey, { fileCount: files.length, maxCount })}>
      {pickers.pickError !== undefined && (
        <Banner icon={CircleAlert} tone="red" message={pickers.pickError} />
      )}
      <Field error={error} hint={hint}>
        <View className="-m-1 flex-row flex-wrap">
          <PickerTile
            icon={Camera}
            label={t('attachments.field.camera')}
            onPress={pickers.takePhoto}
          />
          <PickerTile
            icon={Images}
            label={t('attachments.field.gallery')}
            onPress={pickers.pickPhotos}
          />
          {canAddPdfs && (
            <PickerTile
              icon={FilePlus}
              label={t('attachments.field.pdf')}
              onPress={pickers.pickPdf}
            />
          )}
          {files.map(file => (
            <FileTile
              key={file.id}
              file={file}
              title={getFileTitle(file, files)}
              isRefused={file.id === problemFileId}
              onPress={() => {
                setSelectedId(file.id);
                sheet.open();
              }}
            />
          ))}
          {Array.from({ length: pickers.pendingCount }, (_item, index) => (
            <PendingTile key={index} />
          ))}
        </View>
      </Field>
      <CameraProblemSheet {...pickers.cameraSheet} />
      {selectedFile && (
        <AttachmentSheet
          isVisible={sheet.isVisible}
          onClose={sheet.close}
          file={selectedFile}
          title={getFileTitle(selectedFile, files)}
          isRefused={selectedFile.id === problemFileId}
          onCaptionChange={caption => listEditor.setCaption(selectedFile.id, caption)}
          onRemove={() => listEditor.removeFile(selectedFile.id)}
        />
      )}
    </Section>
  );
});
