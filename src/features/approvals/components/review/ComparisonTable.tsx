import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinParts } from '../../../../shared/domain/joinParts';
import { Icon, ListCard, Text } from '../../../../shared/ui';
import { type ComparisonRow, EMPTY_VALUE } from '../../domain/sampleComparison';
import { ExpandableList } from '../ExpandableList';

interface ComparisonTableProps {
  heading: string;
  rows: ComparisonRow[];
  /** Tells a screen reader why a row is marked. */
  flagLabel: string;
}

export function ComparisonTable({
  heading,
  rows,
  flagLabel,
}: ComparisonTableProps): ReactElement | null {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  const sampleHeading = t('approvals.sample.sample');
  const teamHeading = t('approvals.sample.team');

  return (
    <ExpandableList items={rows}>
      {visibleRows => (
        <ListCard>
          <View className="flex-row gap-2 px-3.5 py-2.5">
            <Text variant="secondary" className="w-[38%]">
              {heading}
            </Text>
            <Text variant="secondary" className="flex-1">
              {sampleHeading}
            </Text>
            <Text variant="secondary" className="flex-1">
              {teamHeading}
            </Text>
          </View>
          {visibleRows.map(({ name, sampleValue, teamValue, isFlagged }, index) => (
            <View
              key={index}
              accessible
              aria-label={joinParts(
                name,
                `${sampleHeading} ${sampleValue}`,
                `${teamHeading} ${teamValue}`,
                isFlagged && flagLabel,
              )}
              className={`flex-row items-start gap-2 px-3.5 py-2.5 ${isFlagged ? 'bg-amber-fill' : ''}`}
            >
              <Text variant="note" className="w-[38%]">
                {name}
              </Text>
              <Text variant="note" className="flex-1">
                {sampleValue || EMPTY_VALUE}
              </Text>
              <View className="flex-1 flex-row items-center gap-1.5">
                <Text
                  variant="labelStrong"
                  color={isFlagged ? 'amber' : 'foreground'}
                  className="shrink"
                >
                  {teamValue || EMPTY_VALUE}
                </Text>
                {isFlagged && <Icon icon={TriangleAlert} size={14} color="amber" />}
              </View>
            </View>
          ))}
        </ListCard>
      )}
    </ExpandableList>
  );
}
