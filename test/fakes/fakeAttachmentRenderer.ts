import { detectFileType } from '../../src/domain/attachment';
import type { AttachmentRenderer } from '../../src/services/attachmentRenderer/attachmentRenderer';

export type FakeAttachmentRenderer = AttachmentRenderer;

const TEXT_LINE_COUNT = 22;

function decodeLatin1(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}

function countPages(bytes: Uint8Array): number {
  const text = decodeLatin1(bytes);
  if (!text.includes('%PDF-') || text.includes('/Encrypt')) throw new Error('The PDF is malformed or has a password');
  return Math.max(1, text.match(/\/Type\s*\/Page\b/g)?.length ?? 0);
}

function drawSamplePage(pageIndex: number): string {
  const lines = Array.from({ length: TEXT_LINE_COUNT }, (_, index) => {
    const width = index % 6 === 5 ? 220 : 475;
    return `<rect x="60" y="${170 + index * 27}" width="${width}" height="9" rx="4" fill="#c9ced6"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="595" height="842" viewBox="0 0 595 842">
    <rect width="595" height="842" fill="#fff"/>
    <text x="60" y="110" font-family="sans-serif" font-size="30" font-weight="bold">Sample page ${pageIndex + 1}</text>
    ${lines.join('')}</svg>`;
}

/** Returns an image unscaled, and a sample drawing for each page of a PDF. */
export function createFakeAttachmentRenderer(): FakeAttachmentRenderer {
  return {
    async renderImage(bytes) {
      const fileType = detectFileType(bytes);
      if (fileType?.kind !== 'image') throw new Error('The bytes are not an image');
      return `data:${fileType.mimeType};base64,${btoa(decodeLatin1(bytes))}`;
    },
    countPdfPages: async (bytes) => countPages(bytes),
    async renderPdfPage(bytes, pageIndex) {
      if (pageIndex < 0 || pageIndex >= countPages(bytes)) throw new Error(`pageIndex ${pageIndex} is out of range`);
      return `data:image/svg+xml;base64,${btoa(drawSamplePage(pageIndex))}`;
    },
  };
}
