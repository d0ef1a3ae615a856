import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { FirstLineIcon } from '../primitives/FirstLineIcon';
import { Text } from '../primitives/Text';
import { useErrorViewRef } from './errorViewRegistry';

export interface FieldProps {
  label?: string;
  error?: string;
  /** A doubt that does not block saving. */
  warning?: string;
  hint?: string;
  className?: string;
}

/** Puts a label above any input and its error, warning or hint below. */
export function Field({
  label,
  error,
  warning,
  hint,
  className = '',
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const viewRef = useErrorViewRef(Boolean(error));
  const message = error ?? warning;
  const color = error ? 'red' : 'amber';
  return (
    <View ref={viewRef} collapsable={false} className={`gap-1.5 ${className}`}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {message ? (
        <View role="alert" className="flex-row gap-1.5">
          <FirstLineIcon
            icon={error ? CircleAlert : TriangleAlert}
            size={15}
            color={color}
            lineHeight={18}
          />
          <Text variant="secondary" color={color} className="flex-1">
            {message}
          </Text>
        </View>
      ) : null}
      {!message && hint ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

/** Returns the classes of the bordered box that every input shares. */
export function getInputBoxClassName(hasError: boolean, isFocused = false): string {
  const validClassName = isFocused ? 'border-blue-solid' : 'border-control-border';
  return `min-h-input flex-row items-center gap-2.5 rounded-input border bg-card px-3.5 ${hasError ? 'border-red-solid' : validClassName}`;
}
