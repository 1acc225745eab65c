import type { Authenticator } from '../../src/services/authenticator/authenticator';

export type FakeAuthenticator = Authenticator;

export function createFakeAuthenticator(): FakeAuthenticator {
  return {};
}
