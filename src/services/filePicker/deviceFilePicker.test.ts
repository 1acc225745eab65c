import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { createDeviceFilePicker } from './deviceFilePicker';
import type { FilePicker, PickedFile } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() }));

function createCopy(path = 'DocumentPicker/copy.pdf'): File {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.of(1, 2, 3, 4));
  return file;
}

async function pickCopy(picker: FilePicker, { uri }: File): Promise<PickedFile> {
  const asset = { uri, name: 'Lease.pdf', mimeType: 'application/pdf', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return ((await picker.pickDocument(['application/pdf'])) as { file: PickedFile }).file;
}

test('a picked document has its original name and can be read in part', async () => {
  const file = await pickCopy(createDeviceFilePicker(), createCopy());

  expect(file).toMatchObject({ name: 'Lease.pdf', sizeBytes: 4 });
  expect([...(await file.readRange(1, 2))]).toEqual([2, 3]);
});

test('only Android needs the library to make a copy', async () => {
  await pickCopy(createDeviceFilePicker(), createCopy());

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: ['application/pdf'],
    copyToCacheDirectory: Platform.OS === 'android',
  });
});

test('discarding deletes the copy', async () => {
  const copy = createCopy();

  await (await pickCopy(createDeviceFilePicker(), copy)).discardFile();

  expect(copy.exists).toBe(false);
});

test('the camera does not open without permission', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);

  expect(await createDeviceFilePicker().pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('the copies of an earlier process are deleted', async () => {
  const paths = ['DocumentPicker/a.pdf', 'ImagePicker/b.jpg'];
  if (Platform.OS === 'ios') paths.push('../../tmp/app.rondo-Inbox/c.pdf');
  const copies = paths.map(createCopy);

  await createDeviceFilePicker().deleteAbandonedFiles();

  expect(copies.filter(({ exists }) => exists)).toEqual([]);
});

test('a copy that this process picked is not abandoned', async () => {
  const picker = createDeviceFilePicker();
  const copy = createCopy();
  await pickCopy(picker, copy);

  await picker.deleteAbandonedFiles();

  expect(copy.exists).toBe(true);
});
