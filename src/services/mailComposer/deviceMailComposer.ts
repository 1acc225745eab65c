import type { MailComposer } from './mailComposer';

export function createDeviceMailComposer(): MailComposer {
  throw new Error('createDeviceMailComposer is not implemented');
}
