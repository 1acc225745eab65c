import type { DocumentReader } from './documentReader';

export function createDeviceDocumentReader(): DocumentReader {
  throw new Error('createDeviceDocumentReader is not implemented');
}
