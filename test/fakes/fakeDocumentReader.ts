import type { DocumentReader } from '../../src/services/documentReader/documentReader';

export type FakeDocumentReader = DocumentReader;

export function createFakeDocumentReader(): FakeDocumentReader {
  return {};
}
