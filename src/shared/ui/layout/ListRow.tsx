import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useWindowLayout } from './useWindowLayout';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 px-3.5 py-3';
const DEFAULT_LINE_COUNT = 2;

interface ListRowProps {
  title: string;
  /** A string, or nested Text elements. */
  subtitle?: ReactNode;
  /** At the default text size. Large text doubles it. */
  subtitleLineCount?: number;
  /** Usually an IconTile, an Avatar or a thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount = DEFAULT_LINE_COUNT,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const lineCountFactor = useWindowLayout().hasLargeText ? 2 : 1;
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-px">
        <Text variant="rowTitle" numberOfLines={DEFAULT_LINE_COUNT * lineCountFactor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={subtitleLineCount * lineCountFactor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} size={18} color="muted-foreground" />)}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} className={`active:bg-muted ${ROW_CLASS_NAME}`}>
      {content}
    </Touchable>
  );
}
