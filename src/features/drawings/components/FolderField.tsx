import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { isSameName } from '../../../shared/domain/names';
import { Pill, PillRow, type TextBinding, TextField } from '../../../shared/ui';
import { listDrawingFolders } from '../infrastructure/drawingQueries';

/** Takes a new folder's name, or an existing one with a tap. */
export function FolderField(binding: TextBinding): ReactElement {
  const { t } = useTranslation();
  const { id: projectId } = useCurrentProject();
  const { data: folders = [] } = useLocalQuery(['drawingFolders', projectId], database =>
    listDrawingFolders(database, projectId),
  );
  const names = folders.map(folder => folder.name).filter(name => name !== '');
  return (
    <View className="gap-1">
      <TextField
        label={t('drawings.fields.folder')}
        placeholder={t('drawings.fields.folderPlaceholder')}
        returnKeyType="done"
        {...binding}
      />
      <View className="-mx-gutter">
        <PillRow>
          {names.map(name => (
            <Pill
              key={name}
              label={name}
              isSelected={isSameName(name, binding.value)}
              onPress={() => binding.onChangeText(name)}
            />
          ))}
        </PillRow>
      </View>
    </View>
  );
}
