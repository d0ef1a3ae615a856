import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../../shared/domain/joinParts';
import type { Measurement } from '../../../../shared/domain/models';
import { Card, ListCard, Section, Text } from '../../../../shared/ui';
import { countReadings, MeasurementList } from '../../../measurements';
import { type DetailRow, isTestItemPassed } from '../../../records';
import { ExpandableList } from '../ExpandableList';
import {
  CheckpointRow,
  ParameterRow,
  ProblemRow,
  SignedAttendeeRow,
  TestItemRow,
} from './itemRows';

const INITIAL_MEASUREMENT_COUNT = 8;

interface ListSectionProps<Item> {
  title: string;
  items: Item[];
  Row: (props: { item: Item }) => ReactElement;
}

function ListSection<Item>({ title, items, Row }: ListSectionProps<Item>): ReactElement {
  return (
    <Section title={title}>
      <ExpandableList items={items}>
        {visibleItems => (
          <ListCard>
            {visibleItems.map((item, index) => (
              <Row key={index} item={item} />
            ))}
          </ListCard>
        )}
      </ExpandableList>
    </Section>
  );
}

function ReadingsSection({ label, items }: { label: string; items: Measurement[] }): ReactElement {
  const { t } = useTranslation();
  const counts = countReadings(items);
  return (
    <Section
      title={joinParts(
        label,
        counts.readingCount > 0 && t('approvals.detail.withinLimits', counts),
      )}
    >
      <ExpandableList items={items} initialCount={INITIAL_MEASUREMENT_COUNT}>
        {visibleItems => <MeasurementList measurements={visibleItems} />}
      </ExpandableList>
    </Section>
  );
}

/** A text or a list of the record. Facts and links render nothing here, since they are grouped. */
export const RowSection = memo(function RowSection({
  row,
}: {
  row: DetailRow;
}): ReactElement | null {
  const { t } = useTranslation();

  switch (row.kind) {
    case 'fact':
    case 'link':
      return null;
    case 'text':
      return (
        <Section title={row.label}>
          <Card>
            <Text selectable>{row.text}</Text>
          </Card>
        </Section>
      );
    case 'measurements':
      return <ReadingsSection label={row.label} items={row.items} />;
    case 'parameters':
      return <ListSection title={row.label} items={row.items} Row={ParameterRow} />;
    case 'problems':
      return <ListSection title={row.label} items={row.items} Row={ProblemRow} />;
    case 'checklist': {
      const passCount = row.items.filter(({ result }) => result === 'pass').length;
      const totalCount = row.items.filter(({ result }) => result !== 'na').length;
      const progress = totalCount > 0 && t('approvals.detail.passed', { passCount, totalCount });
      return (
        <ListSection title={joinParts(row.label, progress)} items={row.items} Row={CheckpointRow} />
      );
    }
    case 'testItems': {
      const title = t('inspections.testItems.progress', {
        passCount: row.items.filter(isTestItemPassed).length,
        totalCount: row.items.length,
      });
      return <ListSection title={title} items={row.items} Row={TestItemRow} />;
    }
    case 'attendees': {
      const title = t('briefing.attendees.progress', {
        signedCount: row.items.filter(({ signature }) => signature).length,
        totalCount: row.items.length,
      });
      return <ListSection title={title} items={row.items} Row={SignedAttendeeRow} />;
    }
  }
});
