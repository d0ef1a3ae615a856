import { createNavigationContainerRef } from '@react-navigation/native';

import type { MainStackParams } from '../../shared/navigation/routes';

/** Navigates from outside the screens. It is ready only while a user is signed in. */
export const mainNavigationRef = createNavigationContainerRef<MainStackParams>();
