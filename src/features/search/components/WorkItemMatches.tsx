import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListCard, Section, ShowMoreButton } from '../../../shared/ui';
import { type WorkItemEntry, WorkItemRow } from '../../work-items';

const COLLAPSED_MATCH_COUNT = 2;

/** Starts short, so that the first records below stay above the keyboard. */
export function WorkItemMatches({ entries }: { entries: WorkItemEntry[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_MATCH_COUNT);
  const hiddenCount = entries.length - visibleEntries.length;
  const openWorkItem = ({ workItem: { id, projectId } }: WorkItemEntry): void =>
    navigation.navigate('WorkItem', { projectId, workItemId: id });
  return (
    <Section title={t('search.workItems')}>
      <ListCard>
        {visibleEntries.map(entry => (
          <WorkItemRow
            key={entry.workItem.id}
            hasPath
            entry={entry}
            trailing={<Icon icon={ChevronRight} size={18} color="muted-foreground" />}
            onPress={() => openWorkItem(entry)}
          />
        ))}
        {hiddenCount > 0 && (
          <ShowMoreButton hiddenCount={hiddenCount} onPress={() => setIsExpanded(true)} />
        )}
      </ListCard>
    </Section>
  );
}
