import type { ReactElement } from 'react';

import type { AttachedFile } from '../../../shared/domain/models';
import { getPdfTitle } from '../domain/fileTitles';
import { AttachedPdfViewer } from './AttachedPdfViewer';
import { FileViewerModal } from './FileViewerModal';

interface PdfViewerModalProps {
  file: AttachedFile;
  onClose: () => void;
}

export function PdfViewerModal({ file, onClose }: PdfViewerModalProps): ReactElement {
  return (
    <FileViewerModal file={file} title={getPdfTitle(file)} onClose={onClose}>
      <AttachedPdfViewer file={file} />
    </FileViewerModal>
  );
}
