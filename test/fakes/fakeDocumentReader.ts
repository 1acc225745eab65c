import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DocumentReader } from '../../src/services/documentReader/documentReader';
import { DEVELOPMENT_DOCUMENTS } from '../contractDocuments/developmentDocuments';

export const READER_MODES = ['read', 'slow', 'blank', 'passwordProtected', 'damaged'] as const;

const SLOW_READ_MS = 4000;

interface DocumentReaderState {
  /** The text of whichever file is picked. */
  text: string;
  mode: (typeof READER_MODES)[number];
}

export type FakeDocumentReader = DocumentReader & { state: StoreApi<DocumentReaderState> };

export function createFakeDocumentReader(): FakeDocumentReader {
  const state = createStore<DocumentReaderState>(() => ({ text: DEVELOPMENT_DOCUMENTS[0]?.text ?? '', mode: 'read' }));
  return {
    state,
    async readText() {
      const { text, mode } = state.getState();
      if (mode === 'damaged') throw new Error('The document cannot be decoded');
      if (mode === 'passwordProtected') return { status: 'passwordProtected' };
      if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));
      return { status: 'read', text: mode === 'blank' ? '' : text };
    },
  };
}
