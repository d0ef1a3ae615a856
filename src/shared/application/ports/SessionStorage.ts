/** The keychain entry that holds the serialized session. */
export interface SessionStorage {
  readSession(): Promise<string | null>;
  writeSession(serializedSession: string): Promise<void>;
  clearSession(): Promise<void>;
}
