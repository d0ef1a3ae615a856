import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { useWindowLayout } from '../layout/useWindowLayout';
import { usePresence } from '../motion/usePresence';
import type { IconSource } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Text } from '../primitives/Text';
import type { Tone } from '../theme/tokens';
import { QueuedModal } from './QueuedModal';
import { SheetScrollView } from './SheetScrollView';
import { SheetSurface } from './SheetSurface';

/** A longer title, such as one that quotes a name, is set in a smaller font. */
const MAX_LARGE_TITLE_LENGTH = 40;

export interface SheetControlProps {
  isVisible: boolean;
  /** Called for the close button, the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  /** Called once the sheet is gone. iOS presents no other sheet or system picker before then. */
  onHidden?: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  message?: string;
  icon?: IconSource;
  tone?: Tone;
  /** Buttons. They stay visible while the content scrolls, unless the window is short. */
  footer?: ReactNode;
  /** `scroll` fits the content. `fixed` never scrolls. `fill` takes the full height, for a list. */
  layout?: 'scroll' | 'fixed' | 'fill';
  children?: ReactNode;
}

/** A bottom sheet. To open one sheet over another, render it among the first one's children. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isVisible, onClose, onHidden, title, layout = 'scroll' } = props;
  const { isMounted, progress } = usePresence(isVisible, onHidden);
  if (!isMounted) return null;

  return (
    <QueuedModal label={title} onClose={onClose}>
      <SheetSurface
        isVisible={isVisible}
        progress={progress}
        isFullHeight={layout === 'fill'}
        onClose={onClose}
        header={<SheetHeader {...props} />}
      >
        {layout === 'scroll' ? <ScrollingBody {...props} /> : <FixedBody {...props} />}
      </SheetSurface>
    </QueuedModal>
  );
}

function SheetHeader({ title, icon, tone, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, isShort } = useWindowLayout();
  const isTitleSmall = isNarrow || isShort || title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <View className={`flex-row items-start pb-1.5 pl-gutter pr-2 ${isShort ? '' : 'pt-1.5'}`}>
      <View className="flex-1 items-start gap-3 self-center">
        {icon && !isShort && <IconTile icon={icon} tone={tone} />}
        <Text
          role="heading"
          variant={isTitleSmall ? 'heading' : 'title'}
          numberOfLines={isShort ? 2 : 3}
        >
          {title}
        </Text>
      </View>
      <View className="-my-1.5">
        <IconButton
          icon={X}
          color="muted-foreground"
          label={t('common.dismiss')}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

function ScrollingBody({ message, footer, children }: SheetProps): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <>
      <SheetScrollView>
        <SheetContent message={message}>{children}</SheetContent>
        {isShort && <SheetFooter footer={footer} />}
      </SheetScrollView>
      {!isShort && <SheetFooter footer={footer} />}
    </>
  );
}

function FixedBody({ message, footer, layout, children }: SheetProps): ReactElement {
  return (
    <>
      <SheetContent message={message} className={layout === 'fill' ? 'flex-1' : 'shrink'}>
        {children}
      </SheetContent>
      <SheetFooter footer={footer} />
    </>
  );
}

function SheetContent({
  message,
  className = '',
  children,
}: Pick<SheetProps, 'message' | 'children'> & { className?: string }): ReactElement {
  return (
    <View className={`gap-3 px-gutter ${message ? '' : 'pt-1.5'} ${className}`}>
      {message ? <Text color="muted-foreground">{message}</Text> : null}
      {children}
    </View>
  );
}

function SheetFooter({ footer }: Pick<SheetProps, 'footer'>): ReactElement | null {
  return footer ? <View className="gap-2.5 px-gutter pt-3.5">{footer}</View> : null;
}
