import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { Screen, ScreenHeader, SearchField, SyncBanner } from '../../../shared/ui';
import { SearchExamples } from '../components/SearchExamples';
import { SearchResults } from '../components/SearchResults';
import { parseSearchText } from '../domain/searchQuery';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const project = useCurrentProject();
  const [searchText, setSearchText] = useState('');
  const searchQuery = parseSearchText(useDeferredValue(searchText));
  return (
    <Screen>
      <ScreenHeader title={t('search.title')} subtitle={project.name} />
      <SyncBanner />
      <View className="px-gutter pb-2">
        <SearchField
          autoFocus
          label={t('search.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {searchQuery ? (
        <SearchResults searchQuery={searchQuery} onSearchTextChange={setSearchText} />
      ) : (
        <SearchExamples />
      )}
    </Screen>
  );
}
