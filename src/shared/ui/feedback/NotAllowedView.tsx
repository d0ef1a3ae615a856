import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from './EmptyView';

export function NotAllowedView({ hint }: { hint: string }): ReactElement {
  const { t } = useTranslation();
  return <EmptyView icon={Lock} tone="gray" title={t('common.notAllowed')} hint={hint} />;
}
