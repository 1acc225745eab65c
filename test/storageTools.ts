import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildReminder } from './builders';
import type { TestServices } from './testApp';
import type { AppContext } from '../src/commands/appContext';
import { changeAttachments } from '../src/commands/attachments/changeAttachments';
import { inspectExport, unlockExport } from '../src/commands/backups/openExport';
import { shareExport } from '../src/commands/backups/shareExport';
import { runTransaction } from '../src/commands/transaction';
import { DATABASE_NAME } from '../src/db/openDatabase';
import { createMemorySource } from '../src/domain/backup';
import type { Reminder } from '../src/domain/reminder';
import type { SharedFile } from '../src/services/shareSheet/shareSheet';

export const PASSPHRASE = 'kettle orbit linen maple';

export function buildPdf(text = 'Warranty', pageCount = 1): SharedFile {
  const bytes = new TextEncoder().encode(`%PDF-1.4\n${'<< /Type /Page >>\n'.repeat(pageCount)}(${text})`);
  return { name: `${text}.pdf`, mimeType: 'application/pdf', bytes };
}

export async function saveReminder(context: AppContext, fields: Partial<Reminder>): Promise<string> {
  const reminder = buildReminder(fields);
  await runTransaction(context, ({ saveRecord }) => saveRecord('reminders', reminder));
  return reminder.id;
}

/** Needs Plus. Returns the attachment's identifier. */
export async function attachPdf(
  context: AppContext,
  reminderId: string,
  { name, bytes } = buildPdf(),
): Promise<string> {
  const id = context.services.cipher.createId();
  const attachment = { id, kind: 'pdf', fileName: name, sizeBytes: bytes.length, bytes } as const;
  await changeAttachments(context, reminderId, { added: [attachment], removedIds: [] });
  return id;
}

export function listTitles({ store }: AppContext): string[] {
  return [...store.getState().reminders.values()].map(({ title }) => title).sort();
}

export async function createExportFile(context: AppContext): Promise<SharedFile> {
  await shareExport(context, PASSPHRASE);
  return (context.services as TestServices).shareSheet.sharedFiles.at(-1);
}

export async function unlockBytes({ services }: AppContext, bytes: Uint8Array, passphrase = PASSPHRASE) {
  return unlockExport(services.cipher, await inspectExport(createMemorySource(bytes)), passphrase);
}

/** Returns a copy of `bytes` with one bit changed. A negative `index` counts from the end. */
export function flipBit(bytes: Uint8Array, index: number): Uint8Array {
  const copy = new Uint8Array(bytes);
  copy[index < 0 ? copy.length + index : index] ^= 1;
  return copy;
}

export function getDatabasePath({ databaseStorage }: TestServices): string {
  return path.join(databaseStorage.directory, DATABASE_NAME);
}

/** The app must be stopped. */
export function damageDatabase(services: TestServices) {
  writeFileSync(getDatabasePath(services), flipBit(readFileSync(getDatabasePath(services)), 100));
}

/** The databases with their write-ahead logs. */
export function readDatabaseFiles({ databaseStorage: { directory } }: TestServices): [string, Buffer][] {
  return readdirSync(directory).map((name) => [name, readFileSync(path.join(directory, name))]);
}
