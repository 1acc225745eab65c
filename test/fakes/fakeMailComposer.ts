import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MailComposer, MailDraft } from '../../src/services/mailComposer/mailComposer';

interface MailComposerState {
  hasAccount: boolean;
  outcome: 'closed' | 'cancelled';
  lastDraft: MailDraft | null;
}

export type FakeMailComposer = MailComposer & { state: StoreApi<MailComposerState> };

export function createFakeMailComposer(): FakeMailComposer {
  const state = createStore<MailComposerState>(() => ({ hasAccount: true, outcome: 'closed', lastDraft: null }));
  return {
    state,
    canComposeMail: async () => state.getState().hasAccount,
    async composeMail(draft) {
      if (!state.getState().hasAccount) throw new Error('composeMail requires a mail account');
      state.setState({ lastDraft: draft });
      return state.getState().outcome;
    },
  };
}
