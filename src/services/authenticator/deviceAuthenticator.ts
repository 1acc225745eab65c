import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { Authenticator, UnlockMethod } from './authenticator';

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];
const ENROLMENT_ERRORS: readonly LocalAuthenticationError[] = ['passcode_not_set', 'not_enrolled'];

async function getUnlockMethod(): Promise<UnlockMethod> {
  const level = await getEnrolledLevelAsync();
  if (level === SecurityLevel.NONE) return 'none';
  if (level === SecurityLevel.SECRET) return 'passcode';
  const types = await supportedAuthenticationTypesAsync();
  return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
}

export function createDeviceAuthenticator(): Authenticator {
  return {
    getUnlockMethod,
    async authenticateUser(promptMessage) {
      const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
      if (result.success) return 'success';
      if (CANCELLATION_ERRORS.includes(result.error)) return 'cancelled';
      // `not_enrolled` can also mean that only biometrics are missing.
      return ENROLMENT_ERRORS.includes(result.error) && (await getUnlockMethod()) === 'none' ? 'noPasscode' : 'failed';
    },
  };
}
