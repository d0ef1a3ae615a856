import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/ui';
import type { SizedFile } from '../domain/fileRules';
import { usePdfThumbnailUri } from '../hooks/pdfQueries';

interface PdfFirstPageProps {
  file: SizedFile;
  /** The frame's size and corners. The default suits a list row. */
  className?: string;
}

/** Shows a PDF's first page, or an icon when the file is locked, damaged or too large to fetch. */
export function PdfFirstPage({
  file,
  className = 'h-12 w-16 rounded-lg',
}: PdfFirstPageProps): ReactElement {
  const uri = usePdfThumbnailUri(file);
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden border border-border ${uri ? 'bg-on-primary' : 'bg-muted'} ${className}`}
    >
      {uri ? (
        <Image
          key={file.id}
          source={{ uri }}
          fadeDuration={0}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={FileText} color="muted-foreground" />
      )}
    </View>
  );
}
