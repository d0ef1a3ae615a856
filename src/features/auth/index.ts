export { Fragment as AccountSetupGate } from 'react';
export { SessionProvider } from './components/SessionProvider';
export { useAccount, useSession } from './hooks/sessionContext';
