import type { ReactElement } from 'react';

import { AlertsEffect } from '../../features/alerts';
import { AccountRefreshEffect, PasskeyOfferEffect } from '../../features/auth';
import { PhotoPrefetchEffect } from '../../features/project-home';

/** What runs for as long as a user is signed in, whichever screen is open. */
export function BackgroundEffects(): ReactElement {
  return (
    <>
      <AccountRefreshEffect />
      <AlertsEffect />
      <PasskeyOfferEffect />
      <PhotoPrefetchEffect />
    </>
  );
}
