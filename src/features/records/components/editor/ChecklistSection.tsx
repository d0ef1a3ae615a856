import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, IconButton, SegmentedControl, Text, TextField } from '../../../../shared/ui';
import { type CheckpointValues, createCheckpoint } from '../../domain/recordForm';
import type { SectionProps } from './EditorForm';
import {
  bindItemField,
  ItemListSection,
  type ItemRowProps,
  RemoveItemButton,
} from './ItemListSection';

const BLANK_CHECKPOINT = createCheckpoint('');

function CheckpointRow(row: ItemRowProps<CheckpointValues>): ReactElement {
  const { t } = useTranslation();
  const { item, index, listPath, errors, setFieldValue } = row;
  const number = index + 1;
  const [isEditing, setIsEditing] = useState(false);
  if (!isEditing && (item.label === '' || errors?.label)) setIsEditing(true);

  return (
    <View className="gap-2.5 p-3.5">
      {isEditing ? (
        <View className="flex-row gap-2.5">
          <TextField
            isLabelHidden
            autoFocus={item.label === ''}
            className="flex-1"
            isWrapping
            label={t('records.checklist.point', { number })}
            placeholder={t('records.checklist.pointPlaceholder')}
            {...bindItemField(row, 'label')}
          />
          <RemoveItemButton
            label={t('records.checklist.remove', { number })}
            row={row}
            onRemove={() => setIsEditing(false)}
          />
        </View>
      ) : (
        <View className="flex-row">
          <Text variant="bodyMedium" className="flex-1">
            {item.label}
          </Text>
          <View className="-my-3 -mr-2.5">
            <IconButton
              icon={Pencil}
              iconSize={16}
              color="muted-foreground"
              label={t('records.checklist.edit', { number })}
              onPress={() => setIsEditing(true)}
            />
          </View>
        </View>
      )}
      <Field error={errors?.result}>
        <SegmentedControl
          label={item.label}
          choices={[
            { value: 'pass', label: t('records.results.pass'), icon: Check, tone: 'green' },
            { value: 'fail', label: t('records.results.fail'), icon: X, tone: 'red' },
            { value: 'na', label: t('records.results.na'), icon: Minus, tone: 'gray' },
          ]}
          selectedValue={item.result}
          onSelect={result => setFieldValue(`${listPath}.${index}.result`, result)}
        />
      </Field>
      {(isEditing || item.result === 'fail' || item.note !== '') && (
        <TextField
          isLabelHidden
          isWrapping
          label={t('records.checklist.note', { number })}
          placeholder={t('records.checklist.notePlaceholder')}
          {...bindItemField(row, 'note')}
        />
      )}
    </View>
  );
}

export function ChecklistSection({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const totalCount = form.values.checkpoints.length;
  const answeredCount = form.values.checkpoints.filter(({ result }) => result !== null).length;
  return (
    <ItemListSection
      form={form}
      path="checkpoints"
      title={
        totalCount === 0
          ? t('records.sections.checklist')
          : t('records.checklist.progress', { answeredCount, totalCount })
      }
      addLabel={t('records.checklist.add')}
      emptyHint={t('records.checklist.emptyHint')}
      blankItem={BLANK_CHECKPOINT}
      Row={CheckpointRow}
    />
  );
}
