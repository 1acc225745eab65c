import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AuthenticationResult, Authenticator, UnlockMethod } from '../../src/services/authenticator/authenticator';

export const PROMPT_ANSWERS = ['success', 'cancelled', 'failed'] as const satisfies AuthenticationResult[];

interface AuthenticatorState {
  method: UnlockMethod;
  /** `null` leaves the prompt open until `answerPrompt` is called. */
  promptAnswer: (typeof PROMPT_ANSWERS)[number] | null;
}

export interface FakeAuthenticator extends Authenticator {
  state: StoreApi<AuthenticatorState>;
  /** Not part of `state`, because an open prompt does not survive a restart. */
  openPrompt: StoreApi<{ message: string | null }>;
  promptCount: number;
  answerPrompt: (result: AuthenticationResult) => void;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const state = createStore<AuthenticatorState>(() => ({ method: 'face', promptAnswer: null }));
  const openPrompt = createStore<{ message: string | null }>(() => ({ message: null }));
  let resolvePrompt: ((result: AuthenticationResult) => void) | undefined;

  const authenticator: FakeAuthenticator = {
    state,
    openPrompt,
    promptCount: 0,
    getUnlockMethod: async () => state.getState().method,
    async authenticateUser(message) {
      const { method, promptAnswer } = state.getState();
      if (method === 'none') return 'noPasscode';
      // The system shows one prompt at a time.
      if (openPrompt.getState().message !== null) return 'cancelled';
      authenticator.promptCount += 1;
      if (promptAnswer) return promptAnswer;
      openPrompt.setState({ message });
      return new Promise((resolve) => (resolvePrompt = resolve));
    },
    answerPrompt(result) {
      openPrompt.setState({ message: null });
      resolvePrompt?.(result);
    },
  };
  return authenticator;
}
