import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SpeechEvent, SpeechRecognizer } from '../../src/services/speechRecognizer/speechRecognizer';

interface FakeSpeechState {
  onDeviceLocales: string[];
  permission: 'undetermined' | 'granted' | 'denied';
  promptAnswer: 'granted' | 'denied';
}

export interface FakeSpeechRecognizer extends SpeechRecognizer {
  state: StoreApi<FakeSpeechState>;
  /** `languageTag` is set while the microphone is open. */
  microphone: StoreApi<{ languageTag: string | null }>;
  /** Has no effect unless the microphone is open. */
  emitEvent: (type: SpeechEvent['type'], transcript?: string) => void;
}

export function createFakeSpeechRecognizer(): FakeSpeechRecognizer {
  const state = createStore<FakeSpeechState>(() => ({
    onDeviceLocales: ['en-GB', 'de-DE'],
    permission: 'undetermined',
    promptAnswer: 'granted',
  }));
  const microphone = createStore<{ languageTag: string | null }>(() => ({ languageTag: null }));
  let activeListener: ((event: SpeechEvent) => void) | null = null;
  const emitEvent: FakeSpeechRecognizer['emitEvent'] = (type, transcript = '') =>
    activeListener?.({ type, transcript });

  function getFirstEventType(languageTag: string): SpeechEvent['type'] {
    const { onDeviceLocales, permission } = state.getState();
    if (!onDeviceLocales.includes(languageTag)) return 'unavailable';
    return permission === 'granted' ? 'started' : 'failed';
  }

  return {
    state,
    microphone,
    emitEvent,
    listOnDeviceLocales: async (language) => state.getState().onDeviceLocales.filter((tag) => tag.startsWith(language)),
    async requestPermission() {
      const { permission, promptAnswer } = state.getState();
      if (permission === 'undetermined') state.setState({ permission: promptAnswer });
      return state.getState().permission === 'granted';
    },
    startListening(languageTag, listener) {
      activeListener = listener;
      microphone.setState({ languageTag });
      void Promise.resolve().then(() => emitEvent(getFirstEventType(languageTag)));
      return () => {
        activeListener = null;
        microphone.setState({ languageTag: null });
      };
    },
  };
}
