import { createHmac, randomBytes, randomInt } from 'node:crypto';

export function generateSignInCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** The hash is keyed, so a copy of the database reveals no six-digit code by brute force. */
export function hashCredential(authSecret: string, credential: string): string {
  return createHmac('sha256', authSecret).update(credential).digest('hex');
}

export function hashSignInCode(authSecret: string, email: string, code: string): string {
  return hashCredential(authSecret, `${email}:${code}`);
}
