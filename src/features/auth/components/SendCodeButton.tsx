import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/ui';
import type { SignInRequestState } from '../hooks/useSignInRequest';
import { RequestBanner } from './RequestBanner';

interface SendCodeButtonProps {
  request: SignInRequestState;
  onPress: () => void;
}

/** Turns into a retry, below the reason, when the request fails or is slow. */
export function SendCodeButton({ request, onPress }: SendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RequestBanner request={request} />
      <Button
        label={t(request.error || request.isSlow ? 'common.tryAgain' : 'auth.signIn.sendCode')}
        isLoading={request.isLoading}
        onPress={onPress}
      />
    </>
  );
}
