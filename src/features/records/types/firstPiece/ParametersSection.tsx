import { createContext, type ReactElement, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isSameName } from '../../../../shared/domain/names';
import { TextField } from '../../../../shared/ui';
import type { SectionProps } from '../../components/editor/EditorForm';
import { ItemHeading } from '../../components/editor/ItemHeading';
import {
  bindItemField,
  ItemListSection,
  type ItemRowProps,
} from '../../components/editor/ItemListSection';
import { ItemNameField } from '../../components/editor/ItemNameField';
import type { MethodParameter } from '../../domain/detailRows';

const BLANK_PARAMETER: MethodParameter = { name: '', value: '' };

/** The approved sample's parameters, with which a work-team first piece is compared. */
export const SampleParametersContext = createContext<MethodParameter[] | undefined>(undefined);

function ParameterRow(row: ItemRowProps<MethodParameter>): ReactElement {
  const { t } = useTranslation();
  const { name, value } = row.item;
  const number = row.index + 1;
  const approvedValue = useContext(SampleParametersContext)?.find(parameter =>
    isSameName(parameter.name, name),
  )?.value;
  const approvedText =
    approvedValue && t('firstPiece.parameters.approvedValue', { value: approvedValue });
  const isDifferent = value.trim() !== '' && !isSameName(value, approvedValue ?? '');
  const [isEditing, setIsEditing] = useState(false);
  if (!isEditing && (name === '' || row.errors?.name)) setIsEditing(true);

  return (
    <View className="gap-2.5 p-3.5">
      {isEditing ? (
        <ItemNameField
          isLabelHidden
          row={row}
          autoFocus={row.item === BLANK_PARAMETER}
          label={t('firstPiece.parameters.name', { number })}
          placeholder={t('firstPiece.parameters.namePlaceholder')}
          removeLabel={t('firstPiece.parameters.remove', { number })}
          onRemove={() => setIsEditing(false)}
          {...bindItemField(row, 'name')}
        />
      ) : (
        <ItemHeading
          text={name}
          editLabel={t('firstPiece.parameters.edit', { number })}
          onEdit={() => setIsEditing(true)}
        />
      )}
      <TextField
        isLabelHidden
        isWrapping
        label={isEditing ? t('firstPiece.parameters.value', { number }) : name}
        placeholder={t('firstPiece.parameters.valuePlaceholder')}
        hint={approvedText}
        warning={isDifferent ? approvedText : undefined}
        {...bindItemField(row, 'value')}
      />
    </View>
  );
}

export function ParametersSection({ form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ItemListSection
      form={form}
      path="extra.parameters"
      title={t('firstPiece.parameters.title')}
      addLabel={t('firstPiece.parameters.add')}
      emptyHint={t('firstPiece.parameters.emptyHint')}
      blankItem={BLANK_PARAMETER}
      Row={ParameterRow}
    />
  );
}
