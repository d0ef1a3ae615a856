import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../../shared/ui';
import { PdfFirstPage } from '../../attachments';
import { getDrawingFile } from '../domain/drawingRegister';
import type { ListedRevision } from '../infrastructure/drawingQueries';
import { DrawingUploadProgress } from './DrawingUploadProgress';
import { RevisionReference, RevisionStatusChip } from './RevisionLabels';

interface DrawingRowProps {
  drawing: ListedRevision;
  onPress: () => void;
}

export function DrawingRow({ drawing, onPress }: DrawingRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => onPress()} className="gap-3 px-3.5 py-3">
      <View className="flex-row items-center gap-3">
        <PdfFirstPage file={getDrawingFile(drawing)} />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" numberOfLines={2}>
            {drawing.title}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <View className="shrink flex-row items-center gap-1.5">
              <RevisionReference drawing={drawing} />
              {drawing.isSaved && !drawing.outboxState && (
                <View role="img" aria-label={t('drawings.offline.saved')}>
                  <Icon icon={CircleArrowDown} size={14} color="green" />
                </View>
              )}
            </View>
            <RevisionStatusChip drawing={drawing} />
          </View>
        </View>
      </View>
      {drawing.outboxState === 'pending' && (
        <DrawingUploadProgress drawingId={drawing.id} sizeBytes={drawing.fileSizeBytes} />
      )}
    </Touchable>
  );
}
