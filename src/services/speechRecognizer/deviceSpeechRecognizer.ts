import { requireNativeModule } from 'expo';

import type { SpeechEvent, SpeechRecognizer } from './speechRecognizer';

interface RondoSpeechModule {
  listOnDeviceLocales: (language: string) => Promise<string[]>;
  requestPermission: () => Promise<{ granted: boolean }>;
  startListening: (languageTag: string) => Promise<void>;
  stopListening: () => Promise<void>;
  addListener: (eventName: 'onSpeechEvent', listener: (event: SpeechEvent) => void) => { remove: () => void };
}

function getModule(): RondoSpeechModule {
  return requireNativeModule<RondoSpeechModule>('RondoSpeech');
}

export function createDeviceSpeechRecognizer(): SpeechRecognizer {
  return {
    // iOS writes some identifiers with an underscore.
    listOnDeviceLocales: async (language) =>
      (await getModule().listOnDeviceLocales(language)).map((locale) => locale.replace('_', '-')),
    requestPermission: async () => (await getModule().requestPermission()).granted,
    startListening(languageTag, listener) {
      const speechModule = getModule();
      const subscription = speechModule.addListener('onSpeechEvent', listener);
      speechModule.startListening(languageTag).catch(() => listener({ type: 'failed', transcript: '' }));
      return () => {
        subscription.remove();
        void speechModule.stopListening();
      };
    },
  };
}
