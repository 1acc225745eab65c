import type { MailComposer } from '../../src/services/mailComposer/mailComposer';

export type FakeMailComposer = MailComposer;

export function createFakeMailComposer(): FakeMailComposer {
  return {};
}
