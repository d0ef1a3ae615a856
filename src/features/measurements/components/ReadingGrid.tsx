import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseDecimal, toggleSign } from '../../../shared/domain/decimals';
import { Field } from '../../../shared/ui';
import { isReadingWithinLimits, type MeasurementDefinition } from '../domain/limits';
import { isInvalidNumber, MAX_READING_COUNT } from '../domain/measurementForm';
import { getCellTexts } from '../domain/readingCells';
import type { CellNavigation } from '../hooks/useActiveCell';
import { useColumnCount } from '../hooks/useColumnCount';
import { ReadingCell } from './ReadingCell';
import { ReadingKeys } from './ReadingKeys';

interface ReadingGridProps {
  definition: MeasurementDefinition;
  readings: string[];
  measurementIndex: number;
  activeIndex: number | null;
  /** True once the form has refused these readings. */
  hasFormError: boolean;
  cellNavigation: CellNavigation;
  onChangeReading: (readingIndex: number, text: string) => void;
}

export function ReadingGrid({
  definition,
  readings,
  activeIndex,
  hasFormError,
  ...cellProps
}: ReadingGridProps): ReactElement {
  const { t } = useTranslation();
  const { measurementIndex, cellNavigation, onChangeReading } = cellProps;
  const texts = getCellTexts(readings);
  const columnCount = useColumnCount(texts);
  // The active cell may hold the start of a number, such as a lone minus sign.
  const hasCellError = (text: string, index: number): boolean =>
    isInvalidNumber(text) && (hasFormError || index !== activeIndex);
  const errorIndex = texts.findIndex(hasCellError);

  const children = texts.map((text, index) => {
    const reading = parseDecimal(text);
    return (
      <ReadingCell
        key={index}
        readingIndex={index}
        measurementName={definition.name}
        text={text}
        columnCount={columnCount}
        isActive={index === activeIndex}
        isFlagged={reading !== null && !isReadingWithinLimits(definition, reading)}
        hasError={hasCellError(text, index)}
        {...cellProps}
      />
    );
  });

  if (activeIndex !== null) {
    // The keys follow the active row, so they stay above the keyboard in a long grid.
    const nextRowStart = (Math.floor(activeIndex / columnCount) + 1) * columnCount;
    const keys = (
      <ReadingKeys
        key="keys"
        onToggleSign={() => onChangeReading(activeIndex, toggleSign(texts[activeIndex] ?? ''))}
        onDone={cellNavigation.finishEntry}
        onNext={() =>
          cellNavigation.advanceFromCell({ measurementIndex, readingIndex: activeIndex })
        }
      />
    );
    children.splice(nextRowStart, 0, keys);
  }

  const limitText = t('measurements.errors.readingLimit', { maxCount: MAX_READING_COUNT });
  const errorText = t('measurements.errors.notNumber', { number: errorIndex + 1 });
  return (
    <Field
      error={errorIndex >= 0 ? errorText : undefined}
      hint={readings.length >= MAX_READING_COUNT ? limitText : undefined}
    >
      <View className="-m-[3px] flex-row flex-wrap">{children}</View>
    </Field>
  );
}
