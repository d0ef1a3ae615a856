import { memo, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { NumberCell } from '../../../shared/ui';
import type { CellPosition } from '../domain/readingCells';
import type { CellNavigation } from '../hooks/useActiveCell';

interface ReadingCellProps extends CellPosition {
  measurementName: string;
  text: string;
  columnCount: number;
  isActive: boolean;
  isFlagged: boolean;
  hasError: boolean;
  cellNavigation: CellNavigation;
  onChangeReading: (readingIndex: number, text: string) => void;
}

export const ReadingCell = memo(function ReadingCell({
  measurementIndex,
  readingIndex,
  measurementName,
  text,
  columnCount,
  isActive,
  isFlagged,
  hasError,
  cellNavigation,
  onChangeReading,
}: ReadingCellProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const position = { measurementIndex, readingIndex };

  // `text` is a dependency so that typing continues here after the sign key changed it.
  useEffect(() => {
    if (isActive) inputRef.current?.focus();
  }, [isActive, text]);

  return (
    <View className="p-[3px]" style={{ width: `${100 / columnCount}%` }}>
      <NumberCell
        ref={inputRef}
        label={t('measurements.readingLabel', { name: measurementName, number: readingIndex + 1 })}
        accessibilityHint={isFlagged ? t('measurements.outsideLimits') : undefined}
        placeholder={isActive ? undefined : '+'}
        value={text}
        isActive={isActive}
        isFlagged={isFlagged}
        hasError={hasError}
        onChangeText={newText => onChangeReading(readingIndex, newText)}
        onFocus={() => cellNavigation.activateCell(position)}
        onSubmitEditing={() => cellNavigation.advanceFromCell(position)}
      />
    </View>
  );
});
