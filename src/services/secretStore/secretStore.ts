/** Storage for keys: the iOS Keychain or the Android Keystore. Names match `[A-Za-z0-9._-]+`. */
export interface SecretStore {
  /** Resolves to `null` only when the secret does not exist; an unreadable store rejects. */
  getSecret: (name: string) => Promise<string | null>;
  setSecret: (name: string, value: string) => Promise<void>;
}
