import { concatBytes } from '@noble/hashes/utils.js';

import { createEmitter } from './emitter';
import type { Confirmation, Dialogs } from '../../src/services/dialogs/dialogs';
import type { FilePicker, PickResult } from '../../src/services/filePicker/filePicker';
import type { Links } from '../../src/services/links/links';
import type { SharedFile, ShareSheet } from '../../src/services/shareSheet/shareSheet';

export type FakeDialogs = Dialogs & { confirmations: Confirmation[]; isConfirming: boolean };
export type FakeLinks = Links & { openedUrls: string[]; emitUrl: (url: string) => void };
export type FakeShareSheet = ShareSheet & { sharedFiles: SharedFile[]; sharedTexts: string[]; copiedTexts: string[] };

export interface FakeFilePicker extends FilePicker {
  /** What the next picker returns. */
  nextPick: SharedFile | 'cancelled' | 'denied';
  /** The picked files that were not discarded. */
  temporaryFiles: Set<SharedFile>;
}

export const SYSTEM_SETTINGS_URL = 'app-settings:';

export function createFakeDialogs(): FakeDialogs {
  const dialogs: FakeDialogs = {
    confirmations: [],
    isConfirming: true,
    async requestConfirmation(confirmation) {
      dialogs.confirmations.push(confirmation);
      return dialogs.isConfirming;
    },
  };
  return dialogs;
}

export function createFakeLinks(): FakeLinks {
  const urls = createEmitter<string>();
  const openedUrls: string[] = [];
  return {
    openedUrls,
    emitUrl: urls.emit,
    subscribeToUrls: urls.subscribe,
    openUrl: async (url) => void openedUrls.push(url),
    openSystemSettings: async () => void openedUrls.push(SYSTEM_SETTINGS_URL),
  };
}

export function createFakeShareSheet(): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    sharedFiles: [],
    sharedTexts: [],
    copiedTexts: [],
    shareFile: async (file) => void shareSheet.sharedFiles.push(file),
    async shareStreamedFile({ name, mimeType, writeContent }) {
      const parts: Uint8Array[] = [];
      await writeContent((bytes) => parts.push(bytes));
      await shareSheet.shareFile({ name, mimeType, bytes: concatBytes(...parts) });
    },
    deleteExpiredFiles: async () => undefined,
    shareText: async (text) => void shareSheet.sharedTexts.push(text),
    copyText: async (text) => void shareSheet.copiedTexts.push(text),
  };
  return shareSheet;
}

export function createFakeFilePicker(): FakeFilePicker {
  async function pickFile(): Promise<PickResult> {
    const { nextPick, temporaryFiles } = picker;
    if (typeof nextPick === 'string') return { status: nextPick };
    const { name, mimeType, bytes } = nextPick;
    temporaryFiles.add(nextPick);
    const discardFile = async (): Promise<void> => void temporaryFiles.delete(nextPick);
    return {
      status: 'picked',
      file: {
        name,
        mimeType,
        sizeBytes: bytes.length,
        uri: `file:///picked/${name}`,
        readBytes: async () => bytes,
        readRange: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
        discardFile,
      },
    };
  }

  const picker: FakeFilePicker = {
    nextPick: 'cancelled',
    temporaryFiles: new Set(),
    pickDocument: pickFile,
    pickPhoto: pickFile,
    deleteAbandonedFiles: async () => picker.temporaryFiles.clear(),
  };
  return picker;
}
