import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../shared/ui';
import { describeSignInError } from '../domain/describeSignInError';
import type { SignInRequestState } from '../hooks/useSignInRequest';

/** Explains a failed or slow request. Otherwise it is absent. */
export function RequestBanner({ request }: { request: SignInRequestState }): ReactElement | null {
  const { t } = useTranslation();
  if (request.error) {
    return <Banner icon={CircleAlert} tone="red" message={describeSignInError(request.error)} />;
  }
  return request.isSlow ? <Banner icon={Hourglass} tone="amber" message={t('auth.slow')} /> : null;
}
