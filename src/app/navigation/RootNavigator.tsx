import type { ReactElement } from 'react';

import { AccountSetupGate, useSession } from '../../features/auth';
import { QueryProvider } from '../providers/QueryProvider';
import { WorkspaceProvider } from '../providers/WorkspaceProvider';
import { MainNavigator } from './MainNavigator';
import { SignInNavigator } from './SignInNavigator';

export function RootNavigator(): ReactElement {
  const { session } = useSession();
  if (!session) return <SignInNavigator />;

  // The key gives each session its own query cache, workspace and navigation state.
  return (
    <QueryProvider key={session.token}>
      <WorkspaceProvider userId={session.user.id} email={session.user.email} token={session.token}>
        <AccountSetupGate>
          <MainNavigator />
        </AccountSetupGate>
      </WorkspaceProvider>
    </QueryProvider>
  );
}
