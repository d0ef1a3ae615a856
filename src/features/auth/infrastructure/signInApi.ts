import type { Services } from '../../../shared/application/ports/Services';
import type { ApiSchemas, Session } from '../../../shared/domain/models';
import { getLanguage } from '../../../shared/i18n/language';
import { ApiClient } from '../../../shared/infrastructure/api/ApiClient';

export function requestSignInCode(services: Services, email: string): Promise<void> {
  const body: ApiSchemas['CodeRequestInput'] = { email, language: getLanguage() };
  return new ApiClient(services).sendRequest('POST', '/auth/code', { body });
}

export function verifySignInCode(
  services: Services,
  body: ApiSchemas['CodeVerificationInput'],
): Promise<Session> {
  return new ApiClient(services).sendRequest('POST', '/auth/verify', { body });
}

/** Uses a client of its own, because the workspace's is closed at sign-out. Never rejects. */
export async function revokeToken(services: Services, token: string): Promise<void> {
  try {
    await new ApiClient(services, { token }).sendRequest('POST', '/auth/sign-out');
  } catch {
    // A token that cannot be revoked is no longer stored anywhere, and expires unused.
  }
}
