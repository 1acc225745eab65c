import type { Notifier } from './notifier';

export function createDeviceNotifier(): Notifier {
  throw new Error('createDeviceNotifier is not implemented');
}
