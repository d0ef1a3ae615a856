import Milestone from 'lucide-react-native/icons/milestone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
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
import { RecordSummaryRow } from '../../records';
import type { SearchQuery } from '../domain/searchQuery';
import { searchProject } from '../infrastructure/searchQueries';
import { WorkItemMatches } from './WorkItemMatches';

const PAGE_SIZE = 40;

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
  const projectId = useCurrentProject().id;
  const nowMs = useNow();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery(
    ['search', projectId, searchQuery, limit],
    database => searchProject(database, projectId, searchQuery, limit),
    { shouldKeepPreviousData: true },
  );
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
          <NoResultsView {...props} />
        ) : (
          <ScreenList
            data={records}
            hasGaps={false}
            keyExtractor={record => record.id}
            ListHeaderComponent={
              <View className="gap-3">
                {workItems.length > 0 && <WorkItemMatches entries={workItems} />}
                {records.length > 0 && <Section title={heading} />}
              </View>
            }
            onEndReached={() => records.length === limit && setLimit(limit + PAGE_SIZE)}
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
