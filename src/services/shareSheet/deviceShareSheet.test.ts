import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { COPY_LIFETIME_MS, createDeviceShareSheet } from './deviceShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { name: 'Rondo.csv', mimeType: 'text/csv', bytes: Uint8Array.of(1, 2) };

function getSharedCopy(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the target receives the parts of a streamed file in order, under its name', async () => {
  let received;
  jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
    received = [new File(uri).name, ...new File(uri).bytesSync()];
  });

  await createDeviceShareSheet().shareStreamedFile({
    ...CSV_FILE,
    writeContent: async (appendBytes) => [1, 2, 3].forEach((byte) => appendBytes(Uint8Array.of(byte))),
  });

  expect(received).toEqual(['Rondo.csv', 1, 2, 3]);
});

test('only on Android does the copy outlast the sheet and the following foreground', async () => {
  const shareSheet = createDeviceShareSheet();

  await shareSheet.shareFile(CSV_FILE);
  await shareSheet.deleteExpiredFiles();

  expect(getSharedCopy().exists).toBe(Platform.OS === 'android');
});

test('the copy is gone after its lifetime', async () => {
  await createDeviceShareSheet().shareFile(CSV_FILE);

  await jest.advanceTimersByTimeAsync(COPY_LIFETIME_MS);

  expect(getSharedCopy().exists).toBe(false);
});

test('a later process deletes the copy of one that stopped while sharing', async () => {
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => undefined));
  void createDeviceShareSheet().shareFile(CSV_FILE);
  await jest.advanceTimersByTimeAsync(COPY_LIFETIME_MS);

  await createDeviceShareSheet().deleteExpiredFiles();

  expect(getSharedCopy().exists).toBe(false);
});

test('a copy stays while its sheet is open', async () => {
  const shareSheet = createDeviceShareSheet();
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => undefined));
  void shareSheet.shareFile(CSV_FILE);
  await jest.advanceTimersByTimeAsync(COPY_LIFETIME_MS);

  await shareSheet.deleteExpiredFiles();

  expect(getSharedCopy().exists).toBe(true);
});

test('a failed share leaves no copy', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));

  await expect(createDeviceShareSheet().shareFile(CSV_FILE)).rejects.toThrow('No activity');

  expect(getSharedCopy().exists).toBe(false);
});
