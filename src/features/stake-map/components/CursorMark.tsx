import { createContext, type ReactElement, useContext } from 'react';
import { View } from 'react-native';

/** The cursor's position from 0 to 1. As a context, it lets a drag render the marks and no lane. */
export const CursorFractionContext = createContext(0);

/** One piece of the cursor's line, which skips the text. `className` sets its vertical extent. */
export function CursorMark({ className }: { className: string }): ReactElement {
  const fraction = useContext(CursorFractionContext);
  return (
    <View
      className={`absolute -ml-px w-0.5 rounded-full bg-foreground ${className}`}
      style={{ left: `${fraction * 100}%` }}
    />
  );
}
