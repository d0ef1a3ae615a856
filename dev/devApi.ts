import axios from 'axios';

import { readPreviewSettings } from './previewSettings';
import { browserSessionStorage } from './services/browserStorage';

export interface SignInCode {
  email: string;
  code: string;
}

/** Stores a session for `email`, which the app finds at its next start. */
export async function signInWithoutCode(email: string): Promise<void> {
  const response = await axios.post<unknown>(`${readPreviewSettings().apiUrl}/dev/sign-in`, {
    email,
  });
  await browserSessionStorage.writeSession(JSON.stringify(response.data));
}

export async function fetchLatestCode(): Promise<SignInCode | null> {
  const response = await axios.get<SignInCode>(`${readPreviewSettings().apiUrl}/dev/latest-code`, {
    validateStatus: null,
  });
  return response.status === 200 ? response.data : null;
}
