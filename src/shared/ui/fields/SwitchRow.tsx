import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';

import { ListRow } from '../layout/ListRow';
import { usePalette } from '../theme/themeContext';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A row of a ListCard with a switch. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          trackColor={{ false: palette['control-border'], true: palette.primary }}
          ios_backgroundColor={palette['control-border']}
          thumbColor={palette['on-primary']}
        />
      }
    />
  );
}
