import { useServices } from '../../../shared/application/servicesContext';
import { useToast } from '../../../shared/ui';
import { revokeToken } from '../infrastructure/signInApi';
import { useSession } from './sessionContext';

/** Returns a function that ends the session at once. The user's database and files remain. */
export function useSignOut(): () => void {
  const services = useServices();
  const toast = useToast();
  const { session, storeSession } = useSession();

  const signOut = async (): Promise<void> => {
    if (!session) return;
    await storeSession(null);
    await revokeToken(services, session.token);
  };
  return () => void signOut().catch(toast.showError);
}
