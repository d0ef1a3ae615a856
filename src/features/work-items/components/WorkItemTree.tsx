import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Workflow from 'lucide-react-native/icons/workflow';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useRefresh } from '../../../shared/application/useRefresh';
import {
  CardSegment,
  Chip,
  Icon,
  NoMatchView,
  OutboxStateChip,
  QueryView,
  ScreenList,
  SearchField,
  Text,
  useSheet,
} from '../../../shared/ui';
import type { LocalWorkItem, WorkItemEntry } from '../domain/workItemTree';
import type { WorkItemBrowser } from '../hooks/useWorkItemBrowser';
import { MatchLimitNote } from './MatchLimitNote';
import { WorkItemMenu } from './WorkItemMenu';
import { WorkItemRow } from './WorkItemRow';

function ProcessLabel({ name }: { name: string }): ReactElement | null {
  if (name === '') return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={Workflow} size={13} color="muted-foreground" />
      <Text variant="secondary" numberOfLines={1} className="flex-1">
        {name}
      </Text>
    </View>
  );
}

function StateChips({ workItem }: { workItem: LocalWorkItem }): ReactElement | null {
  const { t } = useTranslation();
  if (!workItem.archived && !workItem.outboxState) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {workItem.archived && <Chip icon={Archive} label={t('workItems.archived')} />}
      {workItem.outboxState && <OutboxStateChip state={workItem.outboxState} />}
    </View>
  );
}

export function WorkItemTree({ browser }: { browser: WorkItemBrowser }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useCurrentProject();
  const refresh = useRefresh();
  const menu = useSheet();
  const [selectedEntry, setSelectedEntry] = useState<WorkItemEntry | null>(null);

  const selectEntry = (entry: WorkItemEntry): void => {
    if (project.archived) {
      navigation.navigate('WorkItem', { projectId: project.id, workItemId: entry.workItem.id });
      return;
    }
    setSelectedEntry(entry);
    menu.open();
  };

  return (
    <>
      <View className="px-gutter pb-2 pt-1">
        <SearchField
          label={t('workItems.search')}
          value={browser.searchText}
          onChangeText={browser.setSearchText}
        />
      </View>
      <QueryView query={browser.query}>
        {entries => (
          <ScreenList
            hasFloatingButton
            hasGaps={false}
            data={entries}
            keyExtractor={entry => entry.workItem.id}
            onRefresh={refresh}
            ListEmptyComponent={<NoMatchView onClear={() => browser.setSearchText('')} />}
            ListFooterComponent={<MatchLimitNote browser={browser} />}
            renderItem={({ item: entry, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
                <WorkItemRow
                  entry={entry}
                  hasPath={browser.isSearching}
                  trailing={
                    <Icon
                      icon={project.archived ? ChevronRight : Ellipsis}
                      size={18}
                      color="muted-foreground"
                    />
                  }
                  onPress={() => selectEntry(entry)}
                  onExpandedChange={browser.isSearching ? undefined : browser.setExpanded}
                >
                  <ProcessLabel name={entry.workItem.workProcess} />
                  <StateChips workItem={entry.workItem} />
                </WorkItemRow>
              </CardSegment>
            )}
          />
        )}
      </QueryView>
      {selectedEntry && (
        <WorkItemMenu
          entry={selectedEntry}
          onAddChild={() => browser.setExpanded(selectedEntry.workItem.id, true)}
          isVisible={menu.isVisible}
          onClose={menu.close}
        />
      )}
    </>
  );
}
