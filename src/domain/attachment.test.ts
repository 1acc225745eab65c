import { createSafeFileName, detectFileType } from './attachment';

const encodeLatin1 = (text: string) => Uint8Array.from(text, (character) => character.charCodeAt(0));

test.each([
  ['\xff\xd8\xff\xe0', 'image/jpeg'],
  ['\x89PNG\r\n', 'image/png'],
  ['RIFF\n\0\0\0WEBP', 'image/webp'],
  ['\0\0\0\x18ftypheic', 'image/heic'],
  ['\r\n%PDF-1.7', 'application/pdf'],
  ['\0\0\0\x18ftypmp42', undefined],
  ['', undefined],
])('content that starts with %j has the type %s', (header, expectedType) => {
  expect(detectFileType(encodeLatin1(header))?.mimeType).toBe(expectedType);
});

test.each([
  ['IMG_0042.HEIC', 'IMG_0042.jpg'],
  ['../../Größe 1/2', '_.._Größe 1_2.jpg'],
  ['.jpg', 'attachment.jpg'],
  ['x'.repeat(300), `${'x'.repeat(60)}.jpg`],
])('the JPEG name %j becomes %j', (fileName, expectedName) => {
  expect(createSafeFileName(fileName, detectFileType(encodeLatin1('\xff\xd8\xff')))).toBe(expectedName);
});
