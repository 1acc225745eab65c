import type { SpeechRecognizer } from './speechRecognizer';

export function createDeviceSpeechRecognizer(): SpeechRecognizer {
  throw new Error('createDeviceSpeechRecognizer is not implemented');
}
