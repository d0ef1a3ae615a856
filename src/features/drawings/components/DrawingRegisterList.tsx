import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefresh } from '../../../shared/application/useRefresh';
import { CardSegment, NoMatchView, ScreenList, Section } from '../../../shared/ui';
import type { DrawingListing } from '../hooks/useDrawingList';
import { useOfflineSaving } from '../hooks/useOfflineSaving';
import { DrawingRow } from './DrawingRow';
import { FolderGrid } from './FolderGrid';
import { FolderHeading } from './FolderHeading';

interface DrawingRegisterListProps {
  listing: DrawingListing;
  onSelectFolder: (name: string) => void;
  onClearSearch: () => void;
}

export function DrawingRegisterList({
  listing: { folders, openFolderName, revisions },
  onSelectFolder,
  onClearSearch,
}: DrawingRegisterListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = useRefresh();
  const offlineSaving = useOfflineSaving();

  const header =
    openFolderName === undefined ? (
      <Section title={t('drawings.matches', { count: revisions.length })} />
    ) : (
      <View className="gap-3">
        <FolderGrid folders={folders} selectedName={openFolderName} onSelect={onSelectFolder} />
        <FolderHeading folderName={openFolderName} revisions={revisions} {...offlineSaving} />
      </View>
    );

  return (
    <ScreenList
      hasFloatingButton
      hasGaps={false}
      data={revisions}
      keyExtractor={drawing => drawing.id}
      onRefresh={refresh}
      ListHeaderComponent={revisions.length > 0 ? header : null}
      ListEmptyComponent={<NoMatchView onClear={onClearSearch} />}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === revisions.length - 1}>
          <DrawingRow
            drawing={item}
            onPress={() =>
              navigation.navigate('DrawingViewer', {
                projectId: item.projectId,
                drawingId: item.id,
              })
            }
          />
        </CardSegment>
      )}
    />
  );
}
