/**
 * Draws decrypted content without writing it to a file. The results are `data:` URIs whose longer side has at most
 * about `maxPixelSize` pixels. Every method rejects for content that is malformed or password-protected.
 */
export interface AttachmentRenderer {
  renderImage: (bytes: Uint8Array, maxPixelSize: number) => Promise<string>;
  countPdfPages: (bytes: Uint8Array) => Promise<number>;
  renderPdfPage: (bytes: Uint8Array, pageIndex: number, maxPixelSize: number) => Promise<string>;
}
