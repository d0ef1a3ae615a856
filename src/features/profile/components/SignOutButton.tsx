import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ConfirmSheet, useSheet } from '../../../shared/ui';
import { useSignOut } from '../../auth';
import { useOutboxPage } from '../hooks/useOutboxPage';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const sheet = useSheet();
  const pendingPage = useOutboxPage(['pending']);
  return (
    <>
      <Button variant="destructive" icon={LogOut} label={t('auth.signOut')} onPress={sheet.open} />
      <ConfirmSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        isDestructive
        icon={LogOut}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('auth.signOut')}
        onConfirm={signOut}
      >
        {pendingPage && pendingPage.totalCount > 0 && (
          <Banner
            icon={CloudUpload}
            tone="amber"
            title={t(`profile.signOut.${pendingPage.noun}`, { count: pendingPage.totalCount })}
            message={t('profile.signOut.consequence')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
