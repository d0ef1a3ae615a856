import { useNavigation } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import {
  FloatingButton,
  QueryView,
  Screen,
  ScreenHeader,
  SearchField,
  SyncBanner,
} from '../../../shared/ui';
import { DrawingRegisterList } from '../components/DrawingRegisterList';
import { NoDrawingsView } from '../components/NoDrawingsView';
import { canUploadDrawings } from '../domain/drawingRegister';
import { useDrawingList } from '../hooks/useDrawingList';

export function DrawingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useCurrentProject();
  const { query, searchText, setSearchText, selectFolder } = useDrawingList();
  const { folders = [], openFolderName, currentCount, savedCount } = query.data ?? {};
  const hasDrawings = folders.length > 0;
  const canUpload = canUploadDrawings(project);

  const openUpload = (): void =>
    navigation.navigate('DrawingUpload', { projectId: project.id, folder: openFolderName });

  return (
    <Screen>
      <ScreenHeader
        variant="page"
        title={t('drawings.title')}
        subtitle={hasDrawings ? t('drawings.summary', { currentCount, savedCount }) : project.name}
      />
      <SyncBanner />
      <QueryView query={query}>
        {listing =>
          hasDrawings ? (
            <>
              <View className="px-gutter pb-2 pt-1">
                <SearchField
                  label={t('drawings.search')}
                  value={searchText}
                  onChangeText={setSearchText}
                />
              </View>
              <DrawingRegisterList
                listing={listing}
                onSelectFolder={selectFolder}
                onClearSearch={() => setSearchText('')}
              />
            </>
          ) : (
            <NoDrawingsView onUpload={canUpload ? openUpload : undefined} />
          )
        }
      </QueryView>
      {hasDrawings && canUpload && (
        <FloatingButton icon={Upload} label={t('drawings.upload.action')} onPress={openUpload} />
      )}
    </Screen>
  );
}
