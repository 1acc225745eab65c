import { createDeviceDocumentReader } from './deviceDocumentReader';

const mockNativeReader = { readPdfPages: jest.fn(), recognizePdfPage: jest.fn(), recognizeImage: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeReader }));

const PDF = { uri: 'file:///contract.pdf', kind: 'pdf' } as const;
const PAGE_TEXT = 'Embedded text. '.repeat(10);

beforeEach(() => {
  jest.resetAllMocks();
  mockNativeReader.recognizePdfPage.mockResolvedValue([{ text: 'Scanned', left: 0, top: 0, height: 1 }]);
});

test('only a page without embedded text is recognised', async () => {
  mockNativeReader.readPdfPages.mockResolvedValue([PAGE_TEXT, 'Page 2']);

  expect(await createDeviceDocumentReader().readText(PDF)).toEqual({ status: 'read', text: `${PAGE_TEXT}\n\nScanned` });
});

test('at most six pages of a scan are recognised', async () => {
  mockNativeReader.readPdfPages.mockResolvedValue(Array(12).fill(''));

  await createDeviceDocumentReader().readText(PDF);

  expect(mockNativeReader.recognizePdfPage).toHaveBeenCalledTimes(6);
});

test('a locked PDF is reported as password-protected', async () => {
  mockNativeReader.readPdfPages.mockResolvedValue(null);

  expect(await createDeviceDocumentReader().readText(PDF)).toEqual({ status: 'passwordProtected' });
});

test('the columns of a photographed table are joined by row', async () => {
  mockNativeReader.recognizeImage.mockResolvedValue([
    { text: 'Laufzeit', left: 10, top: 102, height: 20 },
    { text: 'Kündigungsfrist', left: 10, top: 130, height: 20 },
    { text: '24 Monate\n', left: 300, top: 99, height: 20 },
    { text: '3 Monate\n', left: 300, top: 133, height: 20 },
  ]);

  const result = await createDeviceDocumentReader().readText({ uri: 'file:///photo.jpg', kind: 'image' });

  expect(result).toEqual({ status: 'read', text: 'Laufzeit 24 Monate\nKündigungsfrist 3 Monate' });
});
