import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../../shared/application/workspaceContext';
import {
  Banner,
  ConfirmSheet,
  IconTile,
  ListCard,
  ListRow,
  Section,
  Spinner,
  useSheet,
  useToast,
} from '../../../shared/ui';
import { usePasskeySupport } from '../../auth';

export function SecuritySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useWorkspace();
  const hasPasskeySupport = usePasskeySupport();
  const toast = useToast();
  const sheet = useSheet();
  const signOut = useMutation({
    mutationFn: () => api.sendRequest('POST', '/auth/sign-out-others'),
    onSuccess: () => toast.showSuccess(t('profile.otherDevices.done')),
    onError: toast.showError,
  });

  return (
    <Section title={t('profile.security')}>
      <ListCard>
        {hasPasskeySupport && (
          <ListRow
            leading={<IconTile icon={KeyRound} />}
            title={t('passkeys.title')}
            subtitle={t('passkeys.summary')}
            onPress={() => navigation.navigate('Passkeys')}
          />
        )}
        <ListRow
          leading={<IconTile icon={MonitorSmartphone} />}
          title={t('profile.otherDevices.action')}
          subtitle={t('profile.otherDevices.hint')}
          trailing={signOut.isPending ? <Spinner /> : undefined}
          onPress={sheet.open}
        />
      </ListCard>
      <ConfirmSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        isDestructive
        icon={MonitorSmartphone}
        title={t('profile.otherDevices.title')}
        message={t('profile.otherDevices.message')}
        confirmLabel={t('profile.otherDevices.action')}
        onConfirm={signOut.mutate}
      >
        <Banner
          icon={ShieldAlert}
          tone="amber"
          title={t('profile.otherDevices.warningTitle')}
          message={t('profile.otherDevices.warning')}
        />
      </ConfirmSheet>
    </Section>
  );
}
