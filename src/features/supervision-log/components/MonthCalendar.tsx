import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { type ColorName, IconButton, Text, Touchable } from '../../../shared/ui';
import {
  addMonths,
  formatLogDay,
  formatLogMonth,
  getMonth,
  listMonthWeeks,
} from '../domain/logDates';

/** In a narrower window the card extends into the gutters, so that each day stays 44 points wide. */
const MIN_WIDTH_WITH_GUTTERS = 360;

interface MonthCalendarProps {
  selectedDate: string;
  today: string;
  entryDates: Set<string>;
  /** The dates of the user's own entries, or null for a user who does not write the log. */
  ownEntryDates: Set<string> | null;
  onSelect: (date: string) => void;
}

function getDayColor(date: string, { selectedDate, today }: MonthCalendarProps): ColorName {
  if (date === selectedDate) return 'on-primary';
  if (date === today) return 'blue';
  return date > today ? 'muted-foreground' : 'foreground';
}

function DayCell({ date, ...calendar }: MonthCalendarProps & { date: string }): ReactElement {
  const { t } = useTranslation();
  const isSelected = date === calendar.selectedDate;
  const isFuture = date > calendar.today;
  const hasEntry = calendar.entryDates.has(date);
  const isMissed = calendar.ownEntryDates?.has(date) === false;
  const dotClassName = isMissed ? 'border border-muted-foreground' : 'bg-green-solid';
  const selectedDotClassName = isMissed ? 'border border-on-primary' : 'bg-on-primary';
  const day = formatLogDay(date);
  const entryLabel = t(`log.calendar.${isMissed ? 'dayWithOtherEntry' : 'dayWithEntry'}`, { day });
  const idleClassName = date === calendar.today ? 'bg-blue-fill' : 'bg-card';
  return (
    <Touchable
      aria-label={hasEntry ? entryLabel : day}
      accessibilityState={{ selected: isSelected }}
      disabled={isFuture}
      onPress={() => calendar.onSelect(date)}
      className={`min-h-touch flex-1 items-center justify-center gap-0.5 rounded-input pb-1 pt-1.5 ${isSelected ? 'bg-primary' : idleClassName}`}
    >
      <Text variant={isFuture ? 'body' : 'bodyMedium'} color={getDayColor(date, calendar)}>
        {dayjs(date).date()}
      </Text>
      <View className="h-1.5">
        {hasEntry && (
          <View
            className={`h-1.5 w-1.5 rounded-full ${isSelected ? selectedDotClassName : dotClassName}`}
          />
        )}
      </View>
    </Touchable>
  );
}

/** Shows the month of `selectedDate`. A hollow dot marks a day that only others have written. */
export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_WITH_GUTTERS;
  const { selectedDate, today, onSelect } = props;
  const month = getMonth(selectedDate);
  return (
    <View
      className={`rounded-card border border-border bg-card pb-2 ${isNarrow ? '-mx-4' : 'px-1'}`}
    >
      <View className="flex-row items-center pl-3 pt-1">
        <Text role="heading" variant="cardTitle" className="flex-1">
          {formatLogMonth(month)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('log.calendar.previousMonth')}
          onPress={() => onSelect(addMonths(selectedDate, -1, today))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('log.calendar.nextMonth')}
          isDisabled={month >= getMonth(today)}
          onPress={() => onSelect(addMonths(selectedDate, 1, today))}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {Array.from(t('log.calendar.weekdayInitials'), (initial, index) => (
          <Text key={index} variant="secondary" className="flex-1 text-center">
            {initial}
          </Text>
        ))}
      </View>
      {listMonthWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date, dayIndex) =>
            date ? (
              <DayCell key={date} date={date} {...props} />
            ) : (
              <View key={dayIndex} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
