import type { ActionQueue } from './actionQueue';

export function createDeviceActionQueue(): ActionQueue {
  throw new Error('createDeviceActionQueue is not implemented');
}
