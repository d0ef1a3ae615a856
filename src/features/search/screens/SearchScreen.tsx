import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import { EmptyView, Screen, ScreenHeader, SearchField } from '../../../shared/ui';
import { SearchResults } from '../components/SearchResults';
import { parseSearchText } from '../domain/searchQuery';

export function SearchScreen({ route }: MainScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const project = useCurrentProject();
  const [searchText, setSearchText] = useState(route.params.searchText ?? '');
  const searchQuery = parseSearchText(useDeferredValue(searchText));
  return (
    <Screen>
      <ScreenHeader title={t('search.title')} subtitle={project.name} />
      <View className="px-gutter pb-2">
        <SearchField
          autoFocus={!route.params.searchText}
          label={t('search.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {searchQuery ? (
        <SearchResults searchQuery={searchQuery} onSearchTextChange={setSearchText} />
      ) : (
        <EmptyView icon={Search} title={t('search.introTitle')} hint={t('search.introHint')} />
      )}
    </Screen>
  );
}
