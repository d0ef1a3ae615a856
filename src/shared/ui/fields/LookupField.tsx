import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../../domain/limits';
import { isSameName, matchesSearch } from '../../domain/names';
import { Button } from '../buttons/Button';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { IconTile } from '../primitives/IconTile';
import { type Choice, ChoiceRow } from '../sheets/ChoiceRow';
import { Sheet } from '../sheets/Sheet';
import { useSheet } from '../sheets/useSheet';
import type { FieldProps } from './Field';
import { InputKey } from './InputKey';
import { SearchField } from './SearchField';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

interface LookupFieldProps extends FieldProps {
  label: string;
  value: string;
  /** Each choice's `value` is a name. */
  choices: Choice<string>[];
  onChange: (name: string) => void;
  /** Offers to add a typed name to the list. `onAdd` is then called in place of `onChange`. */
  addition?: { getLabel: (name: string) => string; onAdd: (name: string) => void };
}

/** A name that is chosen from a list or typed freely. With an empty list it is a text field. */
export function LookupField({
  value,
  choices,
  onChange,
  addition,
  ...fieldProps
}: LookupFieldProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [searchText, setSearchText] = useState('');
  const typedName = (choices.length === 0 ? value : searchText).trim();
  const isNewName =
    typedName !== '' && !choices.some(choice => isSameName(choice.value, typedName));
  const canAdd = isNewName && typedName.length <= MAX_NAME_LENGTH && addition !== undefined;

  if (choices.length === 0) {
    const additionKey = canAdd && (
      <InputKey
        icon={Plus}
        label={addition.getLabel(typedName)}
        onPress={() => addition.onAdd(typedName)}
      />
    );
    return (
      <TextField {...fieldProps} value={value} onChangeText={onChange} trailing={additionKey} />
    );
  }

  const selectName = (name: string, onSelect = onChange): void => {
    onSelect(name);
    sheet.close();
  };

  return (
    <>
      <SelectField
        {...fieldProps}
        valueText={value}
        placeholder={t('common.choose')}
        onPress={() => {
          setSearchText('');
          sheet.open();
        }}
      />
      <Sheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={fieldProps.label}
        footer={
          value !== '' && (
            <Button
              variant="secondary"
              label={t('common.lookup.clear')}
              onPress={() => selectName('')}
            />
          )
        }
      >
        <SearchField
          label={t('common.lookup.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <ListCard>
          {choices
            .filter(choice => matchesSearch(searchText, choice.label))
            .map((choice, index) => (
              <ChoiceRow
                key={index}
                choice={choice}
                isSelected={isSameName(choice.value, value)}
                onPress={() => selectName(choice.value)}
              />
            ))}
          {canAdd && (
            <ListRow
              leading={<IconTile icon={Plus} />}
              title={addition.getLabel(typedName)}
              onPress={() => selectName(typedName, addition.onAdd)}
            />
          )}
          {isNewName && (
            <ListRow
              leading={<IconTile icon={PenLine} tone="gray" />}
              title={t('common.lookup.use', { name: typedName })}
              onPress={() => selectName(typedName)}
            />
          )}
        </ListCard>
      </Sheet>
    </>
  );
}
