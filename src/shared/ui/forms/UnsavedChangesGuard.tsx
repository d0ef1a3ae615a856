import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import type { FormikProps } from 'formik';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useSheet } from '../sheets/useSheet';

interface UnsavedChangesGuardProps {
  form: Pick<FormikProps<unknown>, 'dirty' | 'isSubmitting'>;
}

/** Asks before leaving a changed form that has no autosave. The form's own submit may leave. */
export function UnsavedChangesGuard({ form }: UnsavedChangesGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const blockedAction = useRef<NavigationAction | null>(null);

  usePreventRemove(form.dirty && !form.isSubmitting, ({ data }) => {
    blockedAction.current = data.action;
    sheet.open();
  });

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
      onConfirm={() => blockedAction.current && navigation.dispatch(blockedAction.current)}
    />
  );
}
