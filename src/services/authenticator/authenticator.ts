export const UNLOCK_METHODS = ['face', 'fingerprint', 'passcode', 'none'] as const;
export const AUTHENTICATION_RESULTS = ['success', 'cancelled', 'failed', 'noPasscode'] as const;

/** What the system prompt asks for first; `none` on a device without a passcode. */
export type UnlockMethod = (typeof UNLOCK_METHODS)[number];
export type AuthenticationResult = (typeof AUTHENTICATION_RESULTS)[number];

export interface Authenticator {
  getUnlockMethod: () => Promise<UnlockMethod>;
  /** Shows the system's biometric prompt, which falls back to the device passcode. */
  authenticateUser: (promptMessage: string) => Promise<AuthenticationResult>;
}
