import { createDeviceSpeechRecognizer } from './deviceSpeechRecognizer';

const mockSubscription = { remove: jest.fn() };
const mockNative = {
  listOnDeviceLocales: jest.fn(),
  requestPermission: jest.fn(),
  startListening: jest.fn(),
  stopListening: jest.fn(),
  addListener: jest.fn(() => mockSubscription),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockNative }));

beforeEach(() => {
  jest.clearAllMocks();
  mockNative.startListening.mockResolvedValue(undefined);
});

test('locale identifiers become language tags', async () => {
  mockNative.listOnDeviceLocales.mockResolvedValue(['de_AT', 'de-DE']);

  expect(await createDeviceSpeechRecognizer().listOnDeviceLocales('de')).toEqual(['de-AT', 'de-DE']);
});

test('a refused permission resolves to false', async () => {
  mockNative.requestPermission.mockResolvedValue({ granted: false });

  expect(await createDeviceSpeechRecognizer().requestPermission()).toBe(false);
});

test('a start that is rejected reaches the listener as a failure', async () => {
  mockNative.startListening.mockRejectedValue(new Error('Audio session is busy'));

  const event = await new Promise((resolve) => createDeviceSpeechRecognizer().startListening('en-GB', resolve));

  expect(event).toMatchObject({ type: 'failed' });
});

test('unsubscribing removes the listener and stops the microphone', () => {
  const unsubscribe = createDeviceSpeechRecognizer().startListening('en-GB', jest.fn());

  unsubscribe();

  expect(mockSubscription.remove).toHaveBeenCalled();
  expect(mockNative.stopListening).toHaveBeenCalled();
});
