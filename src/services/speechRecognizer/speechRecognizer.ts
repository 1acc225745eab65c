import type { Language } from '../../domain/settings';
import type { Unsubscribe } from '../unsubscribe';

export const SPEECH_EVENT_TYPES = ['started', 'transcript', 'ended', 'unavailable', 'failed'] as const;

export interface SpeechEvent {
  /** `ended`, `unavailable` and `failed` are the last event of a session. */
  type: (typeof SPEECH_EVENT_TYPES)[number];
  /** Everything recognised so far in a `transcript` event; otherwise empty. */
  transcript: string;
}

/** Recognises speech on the device. No implementation may send audio to a server. */
export interface SpeechRecognizer {
  /** Lists the tags of `language`, such as `de-DE`, that the device recognises without a network. */
  listOnDeviceLocales: (language: Language) => Promise<string[]>;
  /** Prompts the first time, and resolves to whether the microphone and recognition are both allowed. */
  requestPermission: () => Promise<boolean>;
  /** Calls `listener` asynchronously. The caller must always unsubscribe, which releases the microphone. */
  startListening: (languageTag: string, listener: (event: SpeechEvent) => void) => Unsubscribe;
}
