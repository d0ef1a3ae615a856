import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, SegmentedControl, TextField } from '../../../../shared/ui';
import { type CheckpointValues, createCheckpoint } from '../../domain/recordForm';
import type { SectionProps } from './EditorForm';
import { ItemHeading } from './ItemHeading';
import { bindItemField, ItemListSection, type ItemRowProps } from './ItemListSection';
import { ItemNameField } from './ItemNameField';

const BLANK_CHECKPOINT = createCheckpoint('');

function CheckpointRow(row: ItemRowProps<CheckpointValues>): ReactElement {
  const { t } = useTranslation();
  const { item, index, listPath, errors, setFieldValue } = row;
  const number = index + 1;
  const [isEditing, setIsEditing] = useState(false);
  if (!isEditing && (item.label === '' || errors?.label)) setIsEditing(true);

  return (
    <View className="gap-2.5 p-3.5">
      {/* The field includes the label, so that scrolling to its error shows which point it is. */}
      <Field error={errors?.result}>
        <View className="gap-2.5">
          {isEditing ? (
            <ItemNameField
              isLabelHidden
              row={row}
              autoFocus={item === BLANK_CHECKPOINT}
              label={t('records.checklist.point', { number })}
              placeholder={t('records.checklist.pointPlaceholder')}
              removeLabel={t('records.checklist.remove', { number })}
              onRemove={() => setIsEditing(false)}
              {...bindItemField(row, 'label')}
            />
          ) : (
            <ItemHeading
              text={item.label}
              editLabel={t('records.checklist.edit', { number })}
              onEdit={() => setIsEditing(true)}
            />
          )}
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
        </View>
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
