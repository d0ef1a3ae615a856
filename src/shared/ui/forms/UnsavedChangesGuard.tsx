import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import type { FormikProps } from 'formik';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useSheet } from '../sheets/useSheet';

interface UnsavedChangesGuardProps {
  form: Pick<FormikProps<unknown>, 'dirty' | 'isSubmitting'>;
  onDiscard?: () => void;
}

/** Asks before leaving a form with unsaved changes. The form's own submit may leave. */
export function UnsavedChangesGuard({ form, onDiscard }: UnsavedChangesGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const blockedAction = useRef<NavigationAction | null>(null);

  usePreventRemove(form.dirty && !form.isSubmitting, ({ data }) => {
    blockedAction.current = data.action;
    sheet.open();
  });

  const discardChanges = (): void => {
    onDiscard?.();
    if (blockedAction.current) navigation.dispatch(blockedAction.current);
  };

  return (
    <ConfirmSheet
      isVisible={sheet.isVisible}
      onClose={sheet.close}
      isDestructive
      icon={Trash2}
      title={t('common.unsavedChanges.title')}
      message={t('common.unsavedChanges.message')}
      confirmLabel={t('common.unsavedChanges.discard')}
      cancelLabel={t('common.unsavedChanges.keepEditing')}
      onConfirm={discardChanges}
    />
  );
}
