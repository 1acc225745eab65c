import type { Language } from '../../domain/settings';
import { getLocalizer } from '../../i18n/localizer';
import type { SpeechEvent } from '../../services/speechRecognizer/speechRecognizer';
import type { Unsubscribe } from '../../services/unsubscribe';
import type { AppContext } from '../appContext';
import { requireFeature } from '../requireFeature';

/** iOS listens until it is told to stop, so these timeouts end a dictation on both platforms. */
export const SILENCE_TIMEOUT_MS = 8_000;
export const PAUSE_TIMEOUT_MS = 2_500;

const FALLBACK_LOCALES: Record<Language, string[]> = { en: ['en-GB', 'en-US'], de: ['de-DE'] };

export type DictationFailure = 'unavailable' | 'denied' | 'silence' | 'failed';

export type DictationState =
  | { status: 'starting' }
  | { status: 'listening'; transcript: string }
  | { status: 'heard'; transcript: string }
  | { status: DictationFailure };

export interface Dictation {
  /** Ends the dictation with what was heard so far. */
  finish: () => void;
  /** Releases the microphone and reports no further state. */
  cancel: () => void;
}

/** Checks availability first, so that a device without offline recognition never asks for the microphone. */
async function prepareRecognition(context: AppContext): Promise<{ locale: string } | { failure: DictationFailure }> {
  const { speechRecognizer } = context.services;
  const { language, languageTag } = getLocalizer(context.store.getState());
  const locales = await speechRecognizer.listOnDeviceLocales(language);
  const locale = [languageTag, ...FALLBACK_LOCALES[language]].find((tag) => locales.includes(tag)) ?? locales[0];
  if (!locale) return { failure: 'unavailable' };
  return (await speechRecognizer.requestPermission()) ? { locale } : { failure: 'denied' };
}

/** Listens for one sentence and reports each state after `starting` to `onChange`. */
export function startDictation(context: AppContext, onChange: (state: DictationState) => void): Dictation {
  const { speechRecognizer, lifecycle, logger } = context.services;
  let subscriptions: Unsubscribe[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let transcript = '';
  let isActive = true;

  function cancel(): void {
    isActive = false;
    clearTimeout(timer);
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
  }

  /** Words that were heard before a failure are kept. */
  function finish(failure: DictationFailure): void {
    if (!isActive) return;
    cancel();
    onChange(transcript === '' ? { status: failure } : { status: 'heard', transcript });
  }

  function restartTimer(timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => finish('silence'), timeoutMs);
  }

  function handleEvent(event: SpeechEvent): void {
    if (event.type === 'ended') return finish('silence');
    if (event.type === 'unavailable' || event.type === 'failed') return finish(event.type);
    // A recognizer can repeat a result or send an empty one; neither is new speech.
    const text = event.transcript.trim();
    if (text !== '' && text !== transcript) {
      transcript = text;
      restartTimer(PAUSE_TIMEOUT_MS);
    }
    if (isActive) onChange({ status: 'listening', transcript });
  }

  async function startListening(): Promise<void> {
    requireFeature(context.store.getState(), 'voice');
    const preparation = await prepareRecognition(context);
    if ('failure' in preparation) return finish(preparation.failure);
    if (!isActive) return;
    restartTimer(SILENCE_TIMEOUT_MS);
    subscriptions = [
      speechRecognizer.startListening(preparation.locale, handleEvent),
      lifecycle.subscribe((state) => {
        if (state === 'background') finish('failed');
      }),
    ];
  }

  startListening().catch((error: unknown) => {
    logger.logError('startDictation', error);
    finish('failed');
  });
  return { finish: () => finish('silence'), cancel };
}
