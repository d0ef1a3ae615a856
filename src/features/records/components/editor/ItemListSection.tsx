import { getIn } from 'formik';
import { type ComponentType, memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { MAX_LIST_LENGTH } from '../../../../shared/domain/limits';
import { UserFacingError } from '../../../../shared/i18n/describeError';
import {
  CardSegment,
  Field,
  Section,
  Text,
  type TextBinding,
  useToast,
} from '../../../../shared/ui';
import { getListFullMessage } from '../../domain/recordSchemas';
import type { SectionProps, SetFieldValue } from './EditorForm';

type ItemErrors<Item> = Partial<Record<keyof Item, string>>;

export interface ItemRowProps<Item> {
  item: Item;
  index: number;
  listPath: string;
  errors?: ItemErrors<Item>;
  setFieldValue: SetFieldValue;
}

interface ItemListSectionProps<Item> extends SectionProps {
  path: string;
  title: string;
  addLabel: string;
  emptyHint?: string;
  blankItem: Item;
  Row: ComponentType<ItemRowProps<Item>>;
}

interface ItemSegmentProps<Item> extends ItemRowProps<Item> {
  Row: ComponentType<ItemRowProps<Item>>;
  isLast: boolean;
}

function ItemSegment<Item>({ Row, isLast, ...row }: ItemSegmentProps<Item>): ReactElement {
  return (
    <CardSegment isFirst={row.index === 0} isLast={isLast}>
      <Row {...row} />
    </CardSegment>
  );
}

/** Each validation creates new error objects. The props that are not compared never change. */
function isSameSegment<Item>(
  previous: ItemSegmentProps<Item>,
  next: ItemSegmentProps<Item>,
): boolean {
  return (
    previous.item === next.item &&
    previous.isLast === next.isLast &&
    JSON.stringify(previous.errors) === JSON.stringify(next.errors)
  );
}

// The cast restores the type parameter, which `memo` drops.
const MemoizedItemSegment = memo(ItemSegment, isSameSegment) as typeof ItemSegment;

/** A list that is only a heading, an Add link and `emptyHint` until it has an item. */
export function ItemListSection<Item>({
  form,
  path,
  title,
  addLabel,
  emptyHint,
  blankItem,
  Row,
}: ItemListSectionProps<Item>): ReactElement {
  const toast = useToast();
  const { setFieldValue } = form;
  const items = getIn(form.values, path) as Item[];
  const errors = getIn(form.errors, path) as ItemErrors<Item>[] | string | undefined;

  // A keystroke outside this list changes `form` but none of these dependencies.
  return useMemo(() => {
    const listError = typeof errors === 'string' ? errors : undefined;
    const itemErrors = Array.isArray(errors) ? errors : [];
    const addItem = (): void => {
      if (items.length < MAX_LIST_LENGTH) setFieldValue(path, [...items, blankItem]);
      else toast.showError(new UserFacingError(getListFullMessage()));
    };
    return (
      <Section title={title} action={{ label: addLabel, onPress: addItem }}>
        <Field error={listError}>
          {items.length === 0 && emptyHint !== undefined && (
            <Text variant="secondary" className="-mt-1.5">
              {emptyHint}
            </Text>
          )}
          {items.length > 0 && (
            <View>
              {items.map((item, index) => (
                <MemoizedItemSegment
                  key={index}
                  Row={Row}
                  isLast={index === items.length - 1}
                  item={item}
                  index={index}
                  listPath={path}
                  errors={itemErrors[index]}
                  setFieldValue={setFieldValue}
                />
              ))}
            </View>
          )}
        </Field>
      </Section>
    );
  }, [Row, addLabel, blankItem, emptyHint, errors, items, path, setFieldValue, title, toast]);
}

/** Returns the props that connect a text input to one field of a row's item. */
export function bindItemField<Key extends string>(
  { item, index, listPath, errors, setFieldValue }: ItemRowProps<Record<NoInfer<Key>, string>>,
  key: Key,
): TextBinding {
  return {
    value: item[key],
    error: errors?.[key],
    onChangeText: text => setFieldValue(`${listPath}.${index}.${key}`, text),
  };
}
