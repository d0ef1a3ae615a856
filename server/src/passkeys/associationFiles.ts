import { ApiError } from '../http/errors.js';
import type { RelyingParty } from './relyingParty.js';
import type { AndroidAssociation, AppleAssociation } from './schemas.js';

const APP_ID = 'app.kilopost';

export function getAppleAssociation(relyingParty?: RelyingParty): AppleAssociation {
  if (!relyingParty?.appleTeamId) {
    throw new ApiError('not_found', 'the server has no APPLE_TEAM_ID');
  }
  return { webcredentials: { apps: [`${relyingParty.appleTeamId}.${APP_ID}`] } };
}

export function getAndroidAssociation(relyingParty?: RelyingParty): AndroidAssociation {
  if (!relyingParty?.androidFingerprints) {
    throw new ApiError('not_found', 'the server has no ANDROID_CERTIFICATE_FINGERPRINTS');
  }
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: relyingParty.androidFingerprints,
      },
    },
  ];
}
