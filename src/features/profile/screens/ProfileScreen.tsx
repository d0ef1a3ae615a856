import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/application/servicesContext';
import { useRefresh } from '../../../shared/application/useRefresh';
import { Screen, ScreenHeader, ScreenScrollView, SyncBanner, Text } from '../../../shared/ui';
import { AccountCard } from '../components/AccountCard';
import { KeptSection } from '../components/KeptSection';
import { ClockNotice, RestoreNotice } from '../components/ProfileNotices';
import { SecuritySection } from '../components/SecuritySection';
import { SettingsSection } from '../components/SettingsSection';
import { SignOutButton } from '../components/SignOutButton';
import { UploadSections } from '../components/UploadSections';

/** A project's tab, and also a screen above the project list, where it has no current project. */
export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { operatingSystem } = useServices();
  const refresh = useRefresh();
  const isTab = useRoute().name === 'ProfileTab';
  return (
    <Screen>
      <ScreenHeader variant={isTab ? 'page' : 'detail'} title={t('common.tabs.profile')} />
      <SyncBanner />
      <ScreenScrollView onRefresh={refresh}>
        <AccountCard />
        <RestoreNotice />
        <ClockNotice />
        <UploadSections />
        <KeptSection />
        <SettingsSection />
        <SecuritySection />
        <SignOutButton />
        <Text selectable variant="secondary" className="text-center">
          {t('profile.version', { version: operatingSystem.getAppVersion() })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
