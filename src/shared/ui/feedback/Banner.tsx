import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FirstLineIcon } from '../primitives/FirstLineIcon';
import { Icon, type IconSource } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { usePalette } from '../theme/themeContext';
import type { Tone } from '../theme/tokens';

const BANNER_CLASS_NAME = 'min-h-touch flex-row items-center gap-2.5 rounded-button px-3.5 py-3';
/** Full-width punctuation includes its own spacing, so no space follows it. */
const FULL_WIDTH_SENTENCE_END = /[。？！]$/;
/** A longer message, such as a supervisor's comment, is shown in full after a tap. */
const MAX_COLLAPSED_LENGTH = 280;

interface BannerProps {
  icon: IconSource;
  tone: Tone;
  /** The opening sentence, in bold. */
  title?: string;
  message?: string;
  onPress?: () => void;
}

export function Banner({ icon, tone, title, message, onPress }: BannerProps): ReactElement {
  const style = { backgroundColor: usePalette()[`${tone}-fill`] };
  const [isExpanded, setIsExpanded] = useState(false);
  const characters = Array.from(message ?? '');
  const isCollapsed = !onPress && !isExpanded && characters.length > MAX_COLLAPSED_LENGTH;
  const content = (
    <>
      <FirstLineIcon icon={icon} size={18} color={tone} lineHeight={20} />
      <Text variant="note" color={tone} className="flex-1">
        {title ? (
          <Text variant="labelStrong" color={tone}>
            {title}
          </Text>
        ) : null}
        {title && message && !FULL_WIDTH_SENTENCE_END.test(title) ? ' ' : null}
        {isCollapsed ? `${characters.slice(0, MAX_COLLAPSED_LENGTH).join('')}…` : message}
      </Text>
    </>
  );
  if (!onPress && !isCollapsed) {
    return (
      <View aria-live="polite" className={BANNER_CLASS_NAME} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-expanded={isCollapsed ? false : undefined}
      onPress={() => (onPress ? onPress() : setIsExpanded(true))}
      className={BANNER_CLASS_NAME}
      style={style}
    >
      {content}
      <Icon icon={isCollapsed ? ChevronDown : ChevronRight} size={18} color={tone} />
    </Touchable>
  );
}
