import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../primitives/Touchable';

const SURFACE_CLASS_NAME = 'rounded-card border border-border bg-card';

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  className?: string;
}

export function Card({ children, onPress, className = '' }: CardProps): ReactElement {
  const cardClassName = `${SURFACE_CLASS_NAME} p-4 ${className}`;
  if (!onPress) return <View className={cardClassName}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} className={cardClassName}>
      {children}
    </Touchable>
  );
}

/** A card without padding that draws a divider between its children. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <View className={`${SURFACE_CLASS_NAME} overflow-hidden`}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} className={index > 0 ? 'border-t border-border' : ''}>
            {child}
          </View>
        ))}
    </View>
  );
}

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list whose rows together look like a ListCard. */
export function CardSegment({ children, isFirst, isLast }: CardSegmentProps): ReactElement {
  return (
    <View
      className={`overflow-hidden border-x border-t border-border bg-card ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card border-b' : ''}`}
    >
      {children}
    </View>
  );
}
