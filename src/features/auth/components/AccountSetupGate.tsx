import type { PropsWithChildren, ReactNode } from 'react';

import { useAccount } from '../hooks/sessionContext';
import { AccountSetupForm } from './AccountSetupForm';

/** Asks for a name before anything can be written under it. */
export function AccountSetupGate({ children }: PropsWithChildren): ReactNode {
  return useAccount().displayName === '' ? <AccountSetupForm /> : children;
}
