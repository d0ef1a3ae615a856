import Archive from 'lucide-react-native/icons/archive';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefresh } from '../../application/useRefresh';
import { matchesSearch } from '../../domain/names';
import type { WithOutboxState } from '../../infrastructure/outbox/applyQueuedWrites';
import { NoMatchView } from '../feedback/NoMatchView';
import { SearchField } from '../fields/SearchField';
import { CardSegment } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { ScreenList } from '../layout/ScreenList';
import type { IconSource } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Text } from '../primitives/Text';
import { OUTBOX_STATE_STYLES } from '../sync/OutboxStateChip';
import type { Tone } from '../theme/tokens';

/** A work process or a work team, which records refer to by name. */
export type LookupEntry = WithOutboxState<{ id: string; name: string; archived: boolean }>;

interface LookupListProps<Entry> {
  entries: Entry[];
  icon: IconSource;
  searchLabel: string;
  /** Texts that the search matches besides the name. */
  getSearchTexts?: (entry: Entry) => string[];
  describeEntry: (entry: Entry) => string;
  onPress: (entry: Entry) => void;
  hasFloatingButton: boolean;
}

/** A searchable list, with archived entries last. */
export function LookupList<Entry extends LookupEntry>({
  entries,
  icon,
  searchLabel,
  getSearchTexts = () => [],
  describeEntry,
  onPress,
  hasFloatingButton,
}: LookupListProps<Entry>): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const [searchText, setSearchText] = useState('');
  const matches = entries
    .filter(entry => matchesSearch(searchText, entry.name, ...getSearchTexts(entry)))
    .sort((first, second) => Number(first.archived) - Number(second.archived));

  const getStatus = ({
    outboxState,
    archived,
  }: Entry): { icon: IconSource; tone: Tone; label?: string } => {
    if (outboxState) {
      return { ...OUTBOX_STATE_STYLES[outboxState], label: t(`sync.states.${outboxState}`) };
    }
    if (archived) return { icon: Archive, tone: 'gray', label: t('common.lookup.archived') };
    return { icon, tone: 'blue' };
  };

  const renderEntry = (entry: Entry, index: number): ReactElement => {
    const { label, ...tileProps } = getStatus(entry);
    return (
      <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
        <ListRow
          leading={<IconTile {...tileProps} />}
          title={entry.name}
          subtitle={
            <>
              {label ? (
                <Text variant="captionStrong" color={tileProps.tone}>
                  {label}
                </Text>
              ) : null}
              {label ? '\n' : null}
              {describeEntry(entry)}
            </>
          }
          onPress={() => onPress(entry)}
        />
      </CardSegment>
    );
  };

  return (
    <>
      <View className="px-gutter pb-2 pt-1">
        <SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />
      </View>
      <ScreenList
        data={matches}
        keyExtractor={entry => entry.id}
        renderItem={({ item, index }) => renderEntry(item, index)}
        hasGaps={false}
        hasFloatingButton={hasFloatingButton}
        onRefresh={refresh}
        ListEmptyComponent={<NoMatchView onClear={() => setSearchText('')} />}
      />
    </>
  );
}
