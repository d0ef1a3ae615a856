import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../../../shared/application/useSyncStatus';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import {
  ActionBar,
  Banner,
  Button,
  FormScrollView,
  Screen,
  ScreenHeader,
  UnsavedChangesGuard,
  useToast,
} from '../../../shared/ui';
import { AccountFields, useAccount, useAccountForm } from '../../auth';

export function ProfileEditorScreen({
  navigation,
}: MainScreenProps<'ProfileEditor'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { email } = useAccount();
  const isOffline = useSyncStatus('isOffline');
  const form = useAccountForm(() => {
    toast.showSuccess(t('profile.editor.saved'));
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <Screen>
      <ScreenHeader variant="editor" title={t('profile.editor.title')} subtitle={email} />
      <FormScrollView form={form}>
        {isOffline && (
          <Banner
            icon={CloudOff}
            tone="amber"
            title={t('sync.offline.title')}
            message={t('profile.editor.offline')}
          />
        )}
        <AccountFields form={form} />
        <Banner icon={Info} tone="gray" message={t('profile.editor.hint')} />
      </FormScrollView>
      <ActionBar>
        <Button
          icon={Check}
          label={t('common.save')}
          isLoading={form.isSubmitting}
          onPress={form.handleSubmit}
          className="flex-1"
        />
      </ActionBar>
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
