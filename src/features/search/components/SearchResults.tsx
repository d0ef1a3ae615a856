import Milestone from 'lucide-react-native/icons/milestone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../../shared/application/useNow';
import { formatStake, suggestStake } from '../../../shared/domain/stakes';
import {
  CardSegment,
  EmptyView,
  NoMatchView,
  QueryView,
  ScreenList,
  Section,
} from '../../../shared/ui';
import { DownloadGate } from '../../projects';
import { RecordSummaryRow } from '../../records';
import { formatSearchQuery, type SearchQuery } from '../domain/searchQuery';
import { useSearchMatches } from '../hooks/useSearchMatches';
import { WorkItemMatches } from './WorkItemMatches';

interface SearchResultsProps {
  searchQuery: SearchQuery;
  onSearchTextChange: (searchText: string) => void;
}

function NoResultsView({ searchQuery, onSearchTextChange }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const stake = searchQuery.kind === 'text' && suggestStake(searchQuery.words.join(''));
  if (!stake) {
    return <NoMatchView clearLabel={t('search.restart')} onClear={() => onSearchTextChange('')} />;
  }
  return (
    <EmptyView
      icon={Milestone}
      tone="gray"
      title={t('common.noMatch.title')}
      hint={t('validation.stakeSuggestion', { suggestion: stake })}
      action={{
        label: t('search.searchStake', { stake }),
        variant: 'secondary',
        onPress: () => onSearchTextChange(stake),
      }}
    />
  );
}

export function SearchResults(props: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { searchQuery } = props;
  const nowMs = useNow();
  const { query, loadNextPage } = useSearchMatches(searchQuery);
  const searchText = formatSearchQuery(searchQuery);
  const heading =
    searchQuery.kind === 'stake'
      ? t('search.recordsAtStake', {
          stake: formatStake(searchQuery.meters, searchQuery.alignment),
        })
      : t('search.records');

  return (
    <QueryView query={query}>
      {({ records, workItems }) =>
        records.length + workItems.length === 0 ? (
          // Takes only the height that it needs, so that it stays above the keyboard.
          <View className="shrink">
            <DownloadGate>
              <NoResultsView {...props} />
            </DownloadGate>
          </View>
        ) : (
          <ScreenList
            // A new search starts at the top.
            key={searchText}
            automaticallyAdjustKeyboardInsets
            data={records}
            hasGaps={false}
            keyExtractor={record => record.id}
            ListHeaderComponent={
              <View className="gap-3">
                {workItems.length > 0 && <WorkItemMatches entries={workItems} />}
                {records.length > 0 && <Section title={heading} />}
              </View>
            }
            onEndReached={loadNextPage}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === records.length - 1}>
                <RecordSummaryRow record={item} nowMs={nowMs} />
              </CardSegment>
            )}
          />
        )
      }
    </QueryView>
  );
}
