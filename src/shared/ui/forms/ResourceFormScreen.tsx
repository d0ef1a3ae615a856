import Check from 'lucide-react-native/icons/check';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/Button';
import { Banner } from '../feedback/Banner';
import { ActionBar } from '../layout/ActionBar';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import type { IconSource } from '../primitives/Icon';
import { ConflictSheet } from '../sync/ConflictSheet';
import { FormScrollView } from './FormScrollView';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import type { ResourceForm } from './useResourceForm';

interface ResourceFormScreenProps<Values> extends ResourceForm<Values> {
  title: string;
  subtitle?: string;
  submitLabel?: string;
  submitIcon?: IconSource;
  /** The initial values came from a draft, so they are unsaved although the form is not dirty. */
  isRestored?: boolean;
  onDiscard?: () => void;
  children: ReactNode;
}

export function ResourceFormScreen<Values>({
  form,
  conflictSheet,
  title,
  subtitle,
  submitLabel,
  submitIcon = Check,
  isRestored = false,
  onDiscard,
  children,
}: ResourceFormScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader variant="editor" title={title} subtitle={subtitle} />
      <FormScrollView form={form}>
        {isRestored && (
          <Banner icon={RotateCcwClock} tone="blue" message={t('common.unsavedChanges.restored')} />
        )}
        {children}
      </FormScrollView>
      <ActionBar>
        <Button
          icon={submitIcon}
          label={submitLabel ?? t('common.save')}
          isLoading={form.isSubmitting}
          onPress={form.handleSubmit}
          className="flex-1"
        />
      </ActionBar>
      <UnsavedChangesGuard
        form={{ dirty: form.dirty || isRestored, isSubmitting: form.isSubmitting }}
        onDiscard={onDiscard}
      />
      <ConflictSheet {...conflictSheet} />
    </Screen>
  );
}
