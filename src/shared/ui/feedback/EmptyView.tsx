import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button, type ButtonAction, type ButtonVariant } from '../buttons/Button';
import { TextButton } from '../buttons/TextButton';
import { useWindowLayout } from '../layout/useWindowLayout';
import type { IconSource } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { Tone } from '../theme/tokens';
import { EmptyIllustration } from './EmptyIllustration';

interface EmptyViewProps {
  icon: IconSource;
  tone?: Tone;
  title: string;
  hint: string;
  action?: ButtonAction & { variant?: ButtonVariant };
  secondaryAction?: ButtonAction;
}

/** Fills the space of absent content: an empty list, no match, no permission or an error. */
export function EmptyView({
  icon,
  tone = 'blue',
  title,
  hint,
  action,
  secondaryAction,
}: EmptyViewProps): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <ScrollView
      // A hardware keyboard can then scroll content that has no controls.
      tabIndex={0}
      // Inside a list the content always fits, and a drag must reach the list's refresh control.
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`grow items-center justify-center px-8 ${isShort ? 'py-6' : 'pb-16 pt-8'}`}
    >
      {!isShort && <EmptyIllustration icon={icon} tone={tone} />}
      <Text variant="heading" className={`w-full max-w-md text-center ${isShort ? '' : 'mt-5'}`}>
        {title}
      </Text>
      <Text color="muted-foreground" className="mt-1.5 w-full max-w-80 text-center">
        {hint}
      </Text>
      {action && <Button {...action} className="mt-5 min-w-36 max-w-full" />}
      {secondaryAction && <TextButton {...secondaryAction} className="mt-2 max-w-full" />}
    </ScrollView>
  );
}
