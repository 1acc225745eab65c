import { requireNativeModule } from 'expo';

import type { DocumentReader, ReadResult } from './documentReader';
import { joinFragments, type TextFragment } from './textFragments';

/** The terms are on the first pages, and recognising a page takes seconds. */
const MAX_PAGE_COUNT = 12;
const MAX_RECOGNIZED_PAGE_COUNT = 6;

/** A scanned page can carry a short stamp or page number as embedded text. */
const MIN_EMBEDDED_TEXT_LENGTH = 80;

/** Implemented in modules/rondo-document-reader. */
interface NativeDocumentReader {
  /** Returns the embedded text of each page, or `null` when the PDF needs a password. */
  readPdfPages: (uri: string, maxPageCount: number) => Promise<string[] | null>;
  recognizePdfPage: (uri: string, pageIndex: number) => Promise<TextFragment[]>;
  recognizeImage: (uri: string) => Promise<TextFragment[]>;
}

async function readPdf(nativeReader: NativeDocumentReader, uri: string): Promise<ReadResult> {
  const embeddedTexts = await nativeReader.readPdfPages(uri, MAX_PAGE_COUNT);
  if (!embeddedTexts) return { status: 'passwordProtected' };
  const pageTexts: string[] = [];
  for (const [pageIndex, text] of embeddedTexts.entries()) {
    const needsRecognition = text.trim().length < MIN_EMBEDDED_TEXT_LENGTH && pageIndex < MAX_RECOGNIZED_PAGE_COUNT;
    pageTexts.push(needsRecognition ? joinFragments(await nativeReader.recognizePdfPage(uri, pageIndex)) : text);
  }
  return { status: 'read', text: pageTexts.join('\n\n') };
}

export function createDeviceDocumentReader(): DocumentReader {
  return {
    async readText({ uri, kind }) {
      const nativeReader = requireNativeModule<NativeDocumentReader>('RondoDocumentReader');
      if (kind === 'pdf') return readPdf(nativeReader, uri);
      return { status: 'read', text: joinFragments(await nativeReader.recognizeImage(uri)) };
    },
  };
}
