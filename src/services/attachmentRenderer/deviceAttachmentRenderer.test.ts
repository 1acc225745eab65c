import { requireNativeModule } from 'expo';

import { createDeviceAttachmentRenderer } from './deviceAttachmentRenderer';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));

test('a page from the native module becomes a data URI', async () => {
  const bytes = Uint8Array.of(1);
  const renderPdfPage = jest.fn().mockResolvedValue('QUJD');
  jest.mocked(requireNativeModule).mockReturnValue({ renderPdfPage });

  expect(await createDeviceAttachmentRenderer().renderPdfPage(bytes, 2, 256)).toBe('data:image/jpeg;base64,QUJD');
  expect(renderPdfPage).toHaveBeenCalledWith(bytes, 2, 256);
});
