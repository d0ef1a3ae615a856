import { t } from 'i18next';

import type { PasskeyResult } from '../../../shared/application/ports/PasskeyAuthenticator';
import type { Services } from '../../../shared/application/ports/Services';
import type { ApiSchemas, Session } from '../../../shared/domain/models';
import { UserFacingError } from '../../../shared/i18n/describeError';
import { ApiClient } from '../../../shared/infrastructure/api/ApiClient';

export type Passkey = ApiSchemas['Passkey'];
type Challenge = ApiSchemas['PasskeyChallenge'];

function throwDeviceFailure(cause: unknown): never {
  throw new UserFacingError(t('passkeys.deviceFailure'), { cause });
}

export function getPasskeySupport(services: Services): Promise<ApiSchemas['PasskeySupport']> {
  return new ApiClient(services).sendRequest('GET', '/auth/passkey/support');
}

export async function listPasskeys(api: ApiClient): Promise<Passkey[]> {
  const { items } = await api.sendRequest<{ items: Passkey[] }>('GET', '/me/passkeys');
  return items;
}

export function deletePasskey(api: ApiClient, id: string): Promise<void> {
  return api.sendRequest('DELETE', `/me/passkeys/${id}`);
}

export async function registerPasskey(
  { passkeyAuthenticator, operatingSystem }: Services,
  api: ApiClient,
): Promise<PasskeyResult['status']> {
  const { challengeId, options } = await api.sendRequest<Challenge>(
    'POST',
    '/auth/passkey/registration/challenge',
  );
  const result = await passkeyAuthenticator.createCredential(options).catch(throwDeviceFailure);
  if (result.status === 'completed') {
    await api.sendRequest('POST', '/auth/passkey/registration/verify', {
      body: { challengeId, name: operatingSystem.getDeviceModel(), credential: result.credential },
    });
  }
  return result.status;
}

/** Resolves with null when the user cancels the system's prompt. */
export async function signInWithPasskey(services: Services): Promise<Session | null> {
  const api = new ApiClient(services);
  const { challengeId, options } = await api.sendRequest<Challenge>(
    'POST',
    '/auth/passkey/challenge',
  );
  const result = await services.passkeyAuthenticator
    .getCredential(options)
    .catch(throwDeviceFailure);
  if (result.status === 'noCredential') throw new UserFacingError(t('passkeys.signIn.noPasskey'));
  if (result.status !== 'completed') return null;
  return api.sendRequest('POST', '/auth/passkey/verify', {
    body: { challengeId, credential: result.credential },
  });
}
