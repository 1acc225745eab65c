import { PAUSE_TIMEOUT_MS, SILENCE_TIMEOUT_MS, startDictation, type DictationState } from './startDictation';
import { startTestApp, type TestApp } from '../../../test/testApp';

async function openDictation({ context, services }: TestApp) {
  jest.useFakeTimers();
  const states: DictationState[] = [];
  const dictation = startDictation(context, (state) => states.push(state));
  await jest.advanceTimersByTimeAsync(0);
  return { ...dictation, states, recognizer: services.speechRecognizer };
}

async function openPlusDictation() {
  return openDictation(await startTestApp({ hasPlus: true }));
}

afterEach(() => jest.useRealTimers());

test('a pause after speech ends the dictation and releases the microphone', async () => {
  const { states, recognizer } = await openPlusDictation();
  recognizer.emitEvent('transcript', 'Bins');

  jest.advanceTimersByTime(PAUSE_TIMEOUT_MS);

  expect(states.at(-1)).toEqual({ status: 'heard', transcript: 'Bins' });
  expect(recognizer.microphone.getState().languageTag).toBeNull();
});

test('new words postpone the end', async () => {
  const { states, recognizer } = await openPlusDictation();
  recognizer.emitEvent('transcript', 'Bins');
  jest.advanceTimersByTime(PAUSE_TIMEOUT_MS - 1);

  recognizer.emitEvent('transcript', 'Bins tomorrow');
  jest.advanceTimersByTime(PAUSE_TIMEOUT_MS - 1);

  expect(states.at(-1)).toEqual({ status: 'listening', transcript: 'Bins tomorrow' });
});

test('no speech ends as silence', async () => {
  const { states } = await openPlusDictation();

  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS);

  expect(states.at(-1)).toEqual({ status: 'silence' });
});

test('words heard before an interruption are kept', async () => {
  const { states, recognizer } = await openPlusDictation();
  recognizer.emitEvent('transcript', 'Bins');
  recognizer.emitEvent('transcript', '');

  recognizer.emitEvent('failed');

  expect(states.at(-1)).toEqual({ status: 'heard', transcript: 'Bins' });
});

test('leaving the app releases the microphone', async () => {
  const app = await startTestApp({ hasPlus: true });
  const { recognizer } = await openDictation(app);

  app.services.lifecycle.setState('background');

  expect(recognizer.microphone.getState().languageTag).toBeNull();
});

test('a dictation cancelled during the permission prompt never opens the microphone', async () => {
  const { context, services } = await startTestApp({ hasPlus: true });
  const onChange = jest.fn();

  startDictation(context, onChange).cancel();
  await new Promise((resolve) => setTimeout(resolve));

  expect(services.speechRecognizer.microphone.getState().languageTag).toBeNull();
  expect(onChange).not.toHaveBeenCalled();
});

test('a language without on-device recognition is unavailable and asks for no permission', async () => {
  const app = await startTestApp({ hasPlus: true });
  app.services.speechRecognizer.state.setState({ onDeviceLocales: ['de-DE'] });

  const { states, recognizer } = await openDictation(app);

  expect(states).toEqual([{ status: 'unavailable' }]);
  expect(recognizer.state.getState().permission).toBe('undetermined');
});

test('the app language decides the locale when the region has none', async () => {
  const { recognizer } = await openDictation(await startTestApp({ hasPlus: true, settings: { language: 'de' } }));

  expect(recognizer.microphone.getState().languageTag).toBe('de-DE');
});

test('without Plus the microphone stays closed', async () => {
  const { states, recognizer } = await openDictation(await startTestApp());

  expect(states).toEqual([{ status: 'failed' }]);
  expect(recognizer.microphone.getState().languageTag).toBeNull();
});
