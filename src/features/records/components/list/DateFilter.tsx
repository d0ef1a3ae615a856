import dayjs from 'dayjs';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { useNow } from '../../../../shared/application/useNow';
import { formatRelativeDay } from '../../../../shared/i18n/dateFormats';
import {
  Button,
  ChoiceRow,
  DateTimeField,
  ListCard,
  Pill,
  Sheet,
  useSheet,
} from '../../../../shared/ui';
import { type DateRange, formatIsoDate } from '../../domain/listEntries';

const RECENT_DAY_COUNTS = [7, 30];

function listShortcuts(nowMs: number): { label: string; value: DateRange }[] {
  const today = formatIsoDate(nowMs);
  return [
    { label: t('records.list.filters.anyDate'), value: { fromDate: null, toDate: null } },
    { label: t('dates.today'), value: { fromDate: today, toDate: today } },
    ...RECENT_DAY_COUNTS.map(dayCount => ({
      label: t('records.list.filters.lastDays', { dayCount }),
      value: { fromDate: formatIsoDate(dayjs(nowMs).subtract(dayCount - 1, 'day')), toDate: today },
    })),
  ];
}

function describeRange({ fromDate, toDate }: DateRange, nowMs: number): string {
  const fromDay = fromDate && formatRelativeDay(fromDate, nowMs);
  const toDay = toDate && formatRelativeDay(toDate, nowMs);
  if (fromDay && toDay) return fromDay === toDay ? fromDay : `${fromDay} – ${toDay}`;
  if (fromDay) return t('records.list.filters.since', { day: fromDay });
  return toDay ? t('records.list.filters.until', { day: toDay }) : t('records.list.filters.date');
}

interface DateFilterProps extends DateRange {
  onChange: (range: DateRange) => void;
}

export function DateFilter({ fromDate, toDate, onChange }: DateFilterProps): ReactElement {
  const nowMs = useNow();
  const sheet = useSheet();

  const changeRange = (first: string | null, second: string | null): void => {
    const isReversed = first !== null && second !== null && first > second;
    onChange(
      isReversed ? { fromDate: second, toDate: first } : { fromDate: first, toDate: second },
    );
  };

  return (
    <>
      <Pill
        hasMenu
        label={describeRange({ fromDate, toDate }, nowMs)}
        isSelected={fromDate !== null || toDate !== null}
        onPress={sheet.open}
      />
      <Sheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={t('records.list.filters.date')}
        footer={<Button label={t('common.done')} onPress={sheet.close} />}
      >
        <ListCard>
          {listShortcuts(nowMs).map(choice => (
            <ChoiceRow
              key={choice.label}
              choice={choice}
              isSelected={choice.value.fromDate === fromDate && choice.value.toDate === toDate}
              onPress={() => {
                onChange(choice.value);
                sheet.close();
              }}
            />
          ))}
        </ListCard>
        <DateTimeField
          mode="date"
          label={t('records.list.filters.from')}
          value={fromDate && dayjs(fromDate).toISOString()}
          onChange={timestamp => changeRange(formatIsoDate(timestamp), toDate)}
        />
        <DateTimeField
          mode="date"
          label={t('records.list.filters.to')}
          value={toDate && dayjs(toDate).toISOString()}
          onChange={timestamp => changeRange(fromDate, formatIsoDate(timestamp))}
        />
      </Sheet>
    </>
  );
}
