import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ConfirmSheet,
  Field,
  IconButton,
  TextBox,
  type TextFieldProps,
  useSheet,
} from '../../../../shared/ui';
import type { ItemRowProps } from './ItemListSection';

interface ItemNameFieldProps extends TextFieldProps {
  row: Omit<ItemRowProps<object>, 'errors'>;
  removeLabel: string;
  onRemove?: () => void;
}

/** The first input of a list item, with a remove button that asks unless the item is blank. */
export function ItemNameField({
  row,
  removeLabel,
  onRemove,
  isLabelHidden,
  error,
  ...boxProps
}: ItemNameFieldProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const hasContent = Object.values(row.item).some(Boolean);
  const removeItem = (): void => {
    onRemove?.();
    row.setFieldValue(row.listPath, (items: unknown[]) =>
      items.filter((_item, index) => index !== row.index),
    );
  };
  return (
    <Field label={isLabelHidden ? undefined : boxProps.label} error={error}>
      <View className="-mr-2.5 flex-row items-center gap-1">
        <View className="flex-1">
          <TextBox isWrapping hasError={Boolean(error)} {...boxProps} />
        </View>
        <IconButton
          icon={Trash2}
          iconSize={18}
          color="muted-foreground"
          label={removeLabel}
          onPress={hasContent ? sheet.open : removeItem}
        />
      </View>
      <ConfirmSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        isDestructive
        icon={Trash2}
        title={t('records.editor.removeItem.title')}
        message={t('records.editor.removeItem.message')}
        confirmLabel={t('common.remove')}
        onConfirm={removeItem}
      />
    </Field>
  );
}
