import { useQuery } from '@tanstack/react-query';

import { createRemoteKey } from '../../../shared/application/cacheKeys';
import { useServices } from '../../../shared/application/servicesContext';
import { getPasskeySupport } from '../infrastructure/passkeyApi';

/**
 * Returns whether to show passkeys. An app is built with its server's passkey domain, so the server
 * is assumed to have them until it says otherwise, and a weak signal hides nothing.
 */
export function usePasskeySupport(): boolean {
  const services = useServices();
  const hasDeviceSupport = services.passkeyAuthenticator.isSupported();
  const { data: serverSupport } = useQuery({
    queryKey: createRemoteKey(['passkeySupport']),
    queryFn: () => getPasskeySupport(services),
    enabled: hasDeviceSupport,
    gcTime: Infinity,
  });
  return hasDeviceSupport && serverSupport?.isEnabled !== false;
}
