import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import { createDeviceAuthenticator } from './deviceAuthenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const { authenticateUser, getUnlockMethod } = createDeviceAuthenticator();

test.each([
  [SecurityLevel.NONE, AuthenticationType.FINGERPRINT, 'none'],
  [SecurityLevel.SECRET, AuthenticationType.FACIAL_RECOGNITION, 'passcode'],
  [SecurityLevel.BIOMETRIC_STRONG, AuthenticationType.FACIAL_RECOGNITION, 'face'],
  [SecurityLevel.BIOMETRIC_STRONG, AuthenticationType.FINGERPRINT, 'fingerprint'],
])('security level %i with sensor type %i is the method %s', async (level, type, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
  jest.mocked(supportedAuthenticationTypesAsync).mockResolvedValue([type]);

  expect(await getUnlockMethod()).toBe(expected);
});

test('the prompt allows the passcode', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await authenticateUser('Unlock')).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock', disableDeviceFallback: false });
});

test.each([
  ['user_cancel', SecurityLevel.SECRET, 'cancelled'],
  ['lockout', SecurityLevel.SECRET, 'failed'],
  ['not_enrolled', SecurityLevel.SECRET, 'failed'],
  ['not_enrolled', SecurityLevel.NONE, 'noPasscode'],
  ['passcode_not_set', SecurityLevel.NONE, 'noPasscode'],
] as const)('the error %s at security level %i is %s', async (error, level, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await authenticateUser('Unlock')).toBe(expected);
});
