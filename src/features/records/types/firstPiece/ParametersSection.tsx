import { createContext, type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isSameName } from '../../../../shared/domain/names';
import { Field, TextField } from '../../../../shared/ui';
import type { SectionProps } from '../../components/editor/EditorForm';
import {
  bindItemField,
  ItemListSection,
  type ItemRowProps,
  RemoveItemButton,
} from '../../components/editor/ItemListSection';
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

  return (
    <Field className="p-3.5" hint={approvedText} warning={isDifferent ? approvedText : undefined}>
      <View className="flex-row gap-2.5">
        <TextField
          isLabelHidden
          autoFocus={name === ''}
          className="flex-[3]"
          isWrapping
          label={t('firstPiece.parameters.name', { number })}
          placeholder={t('firstPiece.parameters.namePlaceholder')}
          {...bindItemField(row, 'name')}
        />
        <TextField
          isLabelHidden
          className="flex-[2]"
          isWrapping
          label={t('firstPiece.parameters.value', { number })}
          placeholder={t('firstPiece.parameters.valuePlaceholder')}
          {...bindItemField(row, 'value')}
        />
        <RemoveItemButton label={t('firstPiece.parameters.remove', { number })} row={row} />
      </View>
    </Field>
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
      blankItem={BLANK_PARAMETER}
      Row={ParameterRow}
    />
  );
}
