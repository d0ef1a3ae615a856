import type { SessionStorage } from '../../src/shared/application/ports/SessionStorage';

const SESSION_KEY = 'session';

export const browserSessionStorage: SessionStorage = {
  readSession: () => Promise.resolve(localStorage.getItem(SESSION_KEY)),
  writeSession: session => Promise.resolve(localStorage.setItem(SESSION_KEY, session)),
  clearSession: () => Promise.resolve(localStorage.removeItem(SESSION_KEY)),
};
