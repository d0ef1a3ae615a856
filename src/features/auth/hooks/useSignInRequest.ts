import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

const SLOW_RESPONSE_MS = 8_000;

export interface SignInRequestState {
  /** True until the request settles or turns slow. */
  isLoading: boolean;
  /** A slow request can be sent again. It keeps running, since its response may still arrive. */
  isSlow: boolean;
  error: Error | null;
}

interface SignInRequest<Input> extends SignInRequestState {
  /** `onSuccess` runs only for the latest request of a mounted screen. */
  sendRequest: (input: Input, onSuccess?: () => void) => void;
  clearError: () => void;
}

export function useSignInRequest<Input = void>(
  mutationFn: (input: Input) => Promise<void>,
): SignInRequest<Input> {
  const isLocked = useRef(false);
  const [slowSubmittedAt, setSlowSubmittedAt] = useState<number>();
  const { mutate, reset, error, isPending, submittedAt } = useMutation({
    mutationFn,
    onSettled: () => {
      isLocked.current = false;
    },
  });

  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setTimeout(() => {
      isLocked.current = false;
      setSlowSubmittedAt(submittedAt);
    }, SLOW_RESPONSE_MS);
    return () => clearTimeout(timer);
  }, [isPending, submittedAt]);

  const isSlow = isPending && slowSubmittedAt === submittedAt;
  return {
    isLoading: isPending && !isSlow,
    isSlow,
    error,
    sendRequest: (input, onSuccess) => {
      if (isLocked.current) return;
      isLocked.current = true;
      mutate(input, { onSuccess });
    },
    clearError: () => {
      if (error) reset();
    },
  };
}
