import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Folders from 'lucide-react-native/icons/folders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ChoiceSheet,
  type IconSource,
  IconTile,
  Text,
  Touchable,
  useSheet,
  useWindowLayout,
} from '../../../shared/ui';
import { type DrawingFolder, getFolderLabel } from '../domain/drawingRegister';

const MAX_TILE_COUNT = 6;

interface FolderTileProps {
  icon: IconSource;
  label: string;
  description: string;
  isSelected?: boolean;
  onPress: () => void;
}

function FolderTile({
  icon,
  label,
  description,
  isSelected = false,
  onPress,
}: FolderTileProps): ReactElement {
  const { isNarrow } = useWindowLayout();
  return (
    <View className="w-1/2 grow p-1">
      <Touchable
        accessibilityState={{ selected: isSelected }}
        onPress={() => onPress()}
        className={`grow flex-row items-center gap-2.5 rounded-card border bg-card p-3 ${isSelected ? 'border-blue-solid' : 'border-border'}`}
      >
        {!isNarrow && <IconTile icon={icon} tone={isSelected ? 'blue' : 'gray'} />}
        <View className="flex-1">
          <Text
            variant={isNarrow ? 'labelStrong' : 'rowTitle'}
            color={isSelected ? 'blue' : 'foreground'}
            numberOfLines={2}
          >
            {label}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {description}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

interface FolderGridProps {
  folders: DrawingFolder[];
  selectedName: string;
  onSelect: (name: string) => void;
}

/** With more folders than tiles, the last tile opens a sheet of all of them. */
export function FolderGrid({ folders, selectedName, onSelect }: FolderGridProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const choices = folders.map(({ name, currentCount }) => ({
    value: name,
    label: getFolderLabel(name),
    description: t('drawings.folders.drawingCount', { count: currentCount }),
  }));
  const tileCount = choices.length > MAX_TILE_COUNT ? MAX_TILE_COUNT - 1 : choices.length;
  const hiddenChoices = choices.slice(tileCount);

  return (
    <View className="-m-1 flex-row flex-wrap">
      {choices.slice(0, tileCount).map(({ value, ...texts }) => (
        <FolderTile
          key={value}
          {...texts}
          icon={value === selectedName ? FolderOpen : Folder}
          isSelected={value === selectedName}
          onPress={() => onSelect(value)}
        />
      ))}
      {hiddenChoices.length > 0 && (
        <FolderTile
          icon={Folders}
          label={t('drawings.folders.more', { count: hiddenChoices.length })}
          description={t('common.showAll')}
          isSelected={hiddenChoices.some(({ value }) => value === selectedName)}
          onPress={sheet.open}
        />
      )}
      <ChoiceSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={t('drawings.folders.title')}
        choices={choices}
        selectedValue={selectedName}
        onSelect={onSelect}
      />
    </View>
  );
}
