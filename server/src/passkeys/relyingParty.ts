import type { ServerConfig } from '../config.js';
import { ApiError } from '../http/errors.js';
import type { Services } from '../services.js';

/** The domain to which passkeys belong, and the apps that may use them. */
export interface RelyingParty {
  domain: string;
  origins: string[];
  appleTeamId?: string;
  /** SHA-256 of each signing certificate, as upper-case hexadecimal bytes between colons. */
  androidFingerprints?: string[];
}

function getAndroidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

export function createRelyingParty({
  PASSKEY_DOMAIN: domain,
  APPLE_TEAM_ID: appleTeamId,
  ANDROID_CERTIFICATE_FINGERPRINTS: androidFingerprints,
}: ServerConfig): RelyingParty | undefined {
  if (!domain) {
    return undefined;
  }
  const iosOrigin = `https://${domain}`;
  const androidOrigins = androidFingerprints?.map(getAndroidOrigin) ?? [];
  return { domain, origins: [iosOrigin, ...androidOrigins], appleTeamId, androidFingerprints };
}

export function requireRelyingParty({ relyingParty }: Services): RelyingParty {
  if (!relyingParty) {
    throw new ApiError('passkeys_disabled', 'the server has no PASSKEY_DOMAIN');
  }
  return relyingParty;
}
