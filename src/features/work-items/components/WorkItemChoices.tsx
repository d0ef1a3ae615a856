import { FlashList } from '@shopify/flash-list';
import ListTree from 'lucide-react-native/icons/list-tree';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { WorkItem } from '../../../shared/domain/models';
import {
  CardSegment,
  ChoiceMark,
  EmptyView,
  ListCard,
  NoMatchView,
  QueryView,
  SearchField,
  Section,
} from '../../../shared/ui';
import { DownloadGate } from '../../projects';
import type { WorkItemEntry } from '../domain/workItemTree';
import { useWorkItemBrowser, type WorkItemBrowser } from '../hooks/useWorkItemBrowser';
import { listRecentEntries } from '../infrastructure/listRecentEntries';
import { MatchLimitNote } from './MatchLimitNote';
import { WorkItemRow } from './WorkItemRow';

export interface WorkItemChoicesProps {
  selectedId: string | null;
  onSelect: (workItem: WorkItem) => void;
}

interface WorkItemChoiceProps extends WorkItemChoicesProps {
  entry: WorkItemEntry;
  onExpandedChange?: WorkItemBrowser['setExpanded'];
}

function WorkItemChoice({ selectedId, onSelect, ...rowProps }: WorkItemChoiceProps): ReactElement {
  const { workItem } = rowProps.entry;
  const isSelected = workItem.id === selectedId;
  return (
    <WorkItemRow
      {...rowProps}
      hasPath={!rowProps.onExpandedChange}
      role="radio"
      aria-checked={isSelected}
      trailing={<ChoiceMark isSelected={isSelected} />}
      onPress={() => onSelect(workItem)}
    />
  );
}

function RecentChoices(props: WorkItemChoicesProps & { entries: WorkItemEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { entries, ...choiceProps } = props;
  return (
    <View className="gap-3">
      <Section title={t('workItems.picker.recent')}>
        <ListCard>
          {entries.map(entry => (
            <WorkItemChoice key={entry.workItem.id} entry={entry} {...choiceProps} />
          ))}
        </ListCard>
      </Section>
      <Section title={t('workItems.picker.all')} />
    </View>
  );
}

export function WorkItemChoices(props: WorkItemChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { id: projectId } = useCurrentProject();
  const { userId } = useWorkspace();
  const browser = useWorkItemBrowser({ shouldIncludeArchived: false });
  const recentFilter = { projectId, userId, selectedId: props.selectedId };
  const { data: recentEntries = [] } = useLocalQuery(['recentWorkItems', recentFilter], database =>
    listRecentEntries(database, recentFilter),
  );

  if (browser.isTreeEmpty) {
    return (
      <DownloadGate>
        <EmptyView
          icon={ListTree}
          title={t('workItems.empty.title')}
          hint={t('workItems.picker.emptyHint')}
        />
      </DownloadGate>
    );
  }
  const hasRecentChoices = !browser.isSearching && recentEntries.length > 0;
  return (
    <>
      <SearchField
        label={t('workItems.search')}
        value={browser.searchText}
        onChangeText={browser.setSearchText}
      />
      <QueryView query={browser.query}>
        {entries => (
          <FlashList
            data={entries}
            keyExtractor={entry => entry.workItem.id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
              hasRecentChoices ? <RecentChoices entries={recentEntries} {...props} /> : null
            }
            ListEmptyComponent={<NoMatchView onClear={() => browser.setSearchText('')} />}
            ListFooterComponent={<MatchLimitNote browser={browser} />}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
                <WorkItemChoice
                  {...props}
                  entry={item}
                  onExpandedChange={browser.isSearching ? undefined : browser.setExpanded}
                />
              </CardSegment>
            )}
          />
        )}
      </QueryView>
    </>
  );
}
