import axios from 'axios';

import { browserSessionStorage } from './services/browserStorage';

export const API_URL = process.env.EXPO_PUBLIC_PREVIEW_API_URL ?? 'http://127.0.0.1:3000';

export interface SignInCode {
  email: string;
  code: string;
}

/** Stores a session for `email`, which the app finds at its next start. */
export async function signInWithoutCode(email: string): Promise<void> {
  const response = await axios.post<unknown>(`${API_URL}/dev/sign-in`, { email });
  await browserSessionStorage.writeSession(JSON.stringify(response.data));
}

export async function fetchLatestCode(): Promise<SignInCode | null> {
  const response = await axios.get<SignInCode>(`${API_URL}/dev/latest-code`, {
    validateStatus: null,
  });
  return response.status === 200 ? response.data : null;
}
