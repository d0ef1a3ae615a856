import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, Text } from '../../../../shared/ui';

interface ItemHeadingProps {
  text: string;
  editLabel: string;
  onEdit: () => void;
}

/** The name of a list item, which usually comes from the process and is rarely edited. */
export function ItemHeading({ text, editLabel, onEdit }: ItemHeadingProps): ReactElement {
  return (
    <View className="-my-3 -mr-2.5 flex-row">
      <Text variant="bodyMedium" className="flex-1 py-3">
        {text}
      </Text>
      <IconButton
        icon={Pencil}
        iconSize={16}
        color="muted-foreground"
        label={editLabel}
        onPress={onEdit}
      />
    </View>
  );
}
