import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../shared/domain/joinParts';
import type { AttachedFile } from '../../../shared/domain/models';
import { ListRow } from '../../../shared/ui';
import { formatByteCount } from '../domain/fileSizes';
import { getPdfTitle } from '../domain/fileTitles';
import { PdfFirstPage } from './PdfFirstPage';

interface PdfRowProps {
  file: AttachedFile;
  trailing?: ReactNode;
  onPress: () => void;
}

export function PdfRow({ file, trailing, onPress }: PdfRowProps): ReactElement {
  const { t } = useTranslation();
  const summary = t('attachments.gallery.pdfSummary', { size: formatByteCount(file.sizeBytes) });
  return (
    <ListRow
      leading={<PdfFirstPage file={file} />}
      title={getPdfTitle(file)}
      subtitle={joinParts(summary, file.caption)}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
