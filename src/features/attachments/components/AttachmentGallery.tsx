import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { AttachedFile } from '../../../shared/domain/models';
import { ListCard } from '../../../shared/ui';
import { PdfRow } from './PdfRow';
import { PdfViewerModal } from './PdfViewerModal';
import { PhotoMosaic } from './PhotoMosaic';
import { PhotoViewer } from './PhotoViewer';

/** The photos and PDFs of a record or a reply, each of which opens full screen. */
export function AttachmentGallery({ files }: { files: AttachedFile[] }): ReactElement | null {
  const [openPhotoIndex, setOpenPhotoIndex] = useState<number | null>(null);
  const [openPdf, setOpenPdf] = useState<AttachedFile | null>(null);
  if (files.length === 0) return null;

  const photos = files.filter(file => file.kind === 'photo');
  const pdfs = files.filter(file => file.kind === 'pdf');
  return (
    <View className="gap-3">
      {photos.length > 0 && <PhotoMosaic photos={photos} onOpen={setOpenPhotoIndex} />}
      {pdfs.length > 0 && (
        <ListCard>
          {pdfs.map(pdf => (
            <PdfRow key={pdf.id} file={pdf} onPress={() => setOpenPdf(pdf)} />
          ))}
        </ListCard>
      )}
      {openPhotoIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openPhotoIndex}
          onClose={() => setOpenPhotoIndex(null)}
        />
      )}
      {openPdf && <PdfViewerModal file={openPdf} onClose={() => setOpenPdf(null)} />}
    </View>
  );
}
