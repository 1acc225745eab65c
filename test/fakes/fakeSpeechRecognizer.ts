import type { SpeechRecognizer } from '../../src/services/speechRecognizer/speechRecognizer';

export type FakeSpeechRecognizer = SpeechRecognizer;

export function createFakeSpeechRecognizer(): FakeSpeechRecognizer {
  return {};
}
