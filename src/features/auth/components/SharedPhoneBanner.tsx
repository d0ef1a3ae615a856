import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../shared/ui';

export function SharedPhoneBanner(): ReactElement {
  const { t } = useTranslation();
  return <Banner icon={Users} tone="amber" message={t('passkeys.sharedPhoneWarning')} />;
}
