import { useEffect, useState } from 'react';

import { fetchLatestCode, type SignInCode } from '../devApi';

const POLL_INTERVAL_MS = 1_500;

export function useLatestCode(): SignInCode | null {
  const [latestCode, setLatestCode] = useState<SignInCode | null>(null);
  useEffect(() => {
    const timer = setInterval(() => {
      fetchLatestCode().then(setLatestCode, () => setLatestCode(null));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return latestCode;
}
