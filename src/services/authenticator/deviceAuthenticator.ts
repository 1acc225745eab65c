import type { Authenticator } from './authenticator';

export function createDeviceAuthenticator(): Authenticator {
  throw new Error('createDeviceAuthenticator is not implemented');
}
