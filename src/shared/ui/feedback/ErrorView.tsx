import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../i18n/describeError';
import { TransportError } from '../../infrastructure/api/errors';
import { EmptyView } from './EmptyView';

interface ErrorViewProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
}

export function ErrorView({ error, onRetry, title }: ErrorViewProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = error instanceof TransportError;
  return (
    <EmptyView
      icon={isOffline ? CloudOff : TriangleAlert}
      tone={isOffline ? 'gray' : 'red'}
      title={title ?? t('common.loadFailed')}
      hint={describeError(error)}
      action={{ label: t('common.tryAgain'), icon: RefreshCw, onPress: onRetry }}
    />
  );
}
