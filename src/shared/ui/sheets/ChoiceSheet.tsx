import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesSearch } from '../../domain/names';
import { NoMatchView } from '../feedback/NoMatchView';
import { SearchField } from '../fields/SearchField';
import { CardSegment, ListCard } from '../layout/Card';
import { type Choice, ChoiceRow } from './ChoiceRow';
import { Sheet, type SheetControlProps } from './Sheet';

const MAX_CHOICE_COUNT_WITHOUT_SEARCH = 9;

interface ChoiceSheetProps<Value> extends SheetControlProps {
  title: string;
  message?: string;
  choices: Choice<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  footer?: ReactNode;
}

/** Selects one value and closes. A long list gets a search field and is virtualized. */
export function ChoiceSheet<Value extends string | number | null>({
  choices,
  selectedValue,
  onSelect,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  const renderChoice = (choice: Choice<Value>): ReactElement => (
    <ChoiceRow
      key={String(choice.value)}
      choice={choice}
      isSelected={choice.value === selectedValue}
      onPress={() => {
        onSelect(choice.value);
        sheetProps.onClose();
      }}
    />
  );

  if (choices.length > MAX_CHOICE_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheetProps} layout="fill">
        <SearchableChoices choices={choices} renderChoice={renderChoice} />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps}>
      {choices.length > 0 && <ListCard>{choices.map(renderChoice)}</ListCard>}
    </Sheet>
  );
}

interface SearchableChoicesProps<Value> {
  choices: Choice<Value>[];
  renderChoice: (choice: Choice<Value>) => ReactElement;
}

function SearchableChoices<Value>({
  choices,
  renderChoice,
}: SearchableChoicesProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = choices.filter(choice =>
    matchesSearch(searchText, choice.label, choice.description ?? ''),
  );
  return (
    <>
      <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      <FlashList
        data={matches}
        keyExtractor={choice => String(choice.value)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<NoMatchView onClear={() => setSearchText('')} />}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
            {renderChoice(item)}
          </CardSegment>
        )}
      />
    </>
  );
}
