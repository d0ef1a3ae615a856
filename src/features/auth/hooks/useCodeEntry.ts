import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/application/servicesContext';
import { describeError } from '../../../shared/i18n/describeError';
import { hasErrorCode } from '../../../shared/infrastructure/api/errors';
import { useToast } from '../../../shared/ui';
import { CODE_LENGTH, extractCodeDigits } from '../domain/signInCode';
import { schedulePasskeyOffer } from '../infrastructure/passkeyOffer';
import { requestSignInCode, verifySignInCode } from '../infrastructure/signInApi';
import { useSession } from './sessionContext';
import { useCountdown } from './useCountdown';
import { usePasskeySupport } from './usePasskeySupport';
import { type SignInRequestState, useSignInRequest } from './useSignInRequest';

const RESEND_DELAY_SECONDS = 30;

interface CodeEntry {
  code: string;
  /** Why the code itself was refused. Any other failure is in `verification.error`. */
  codeError: string | undefined;
  verification: SignInRequestState;
  resending: SignInRequestState;
  resendDelaySeconds: number;
  /** Verifies the code as soon as it is complete. */
  changeCode: (text: string) => void;
  retryVerification: () => void;
  resendCode: () => void;
}

function isCodeRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'code_invalid') || hasErrorCode(error, 'code_expired');
}

export function useCodeEntry(email: string): CodeEntry {
  const { t } = useTranslation();
  const services = useServices();
  const toast = useToast();
  const { storeSession } = useSession();
  const hasPasskeySupport = usePasskeySupport();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const resending = useSignInRequest(() => requestSignInCode(services, email));
  const verification = useSignInRequest(async (digits: string) => {
    try {
      const session = await verifySignInCode(services, { email, code: digits });
      if (hasPasskeySupport) schedulePasskeyOffer(services.preferenceStorage, session.user.id);
      await storeSession(session);
    } catch (error) {
      if (isCodeRefusal(error)) setCode('');
      throw error;
    }
  });
  const { error } = verification;
  const isRefused = isCodeRefusal(error);

  return {
    code,
    codeError: isRefused ? describeError(error) : undefined,
    verification: { ...verification, error: isRefused ? null : error },
    resending,
    resendDelaySeconds: hasErrorCode(error, 'code_expired') ? 0 : remainingSeconds,
    changeCode: text => {
      const digits = extractCodeDigits(text);
      if (verification.isLoading || digits === code) return;
      setCode(digits);
      verification.clearError();
      resending.clearError();
      if (digits.length === CODE_LENGTH) verification.sendRequest(digits);
    },
    retryVerification: () => verification.sendRequest(code),
    resendCode: () => {
      setCode('');
      verification.clearError();
      resending.sendRequest(undefined, () => {
        restartCountdown();
        toast.showSuccess(t('auth.code.resent'));
      });
    },
  };
}
