import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type * as z from 'zod/mini';

// Every file is a signature, a version byte and a sequence of length-prefixed frames. See docs/data-formats.md.

export interface FileFormat {
  signature: string;
  version: number;
}

export const ATTACHMENT_FORMAT: FileFormat = { signature: 'RONDOAT', version: 1 };
export const BACKUP_FORMAT: FileFormat = { signature: 'RONDOBK', version: 1 };
export const EXPORT_FORMAT: FileFormat = { signature: 'RONDOEX', version: 1 };

const HEADER_LENGTH_BYTES = 8;
const FRAME_PREFIX_BYTES = 4;

export type FileProblem = 'unknownFormat' | 'newerFormat' | 'damaged' | 'wrongPassphrase';

/** A file cannot be used. `problem` selects the user text; `message` must contain no user data. */
export class FileFormatError extends Error {
  override name = 'FileFormatError';
  readonly problem: FileProblem;

  constructor(problem: FileProblem, message: string) {
    super(message);
    this.problem = problem;
  }
}

export interface ByteSource {
  sizeBytes: number;
  readRange: (offset: number, byteCount: number) => Promise<Uint8Array>;
}

export interface FrameLocation {
  offset: number;
  byteCount: number;
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return { sizeBytes: bytes.length, readRange: async (offset, byteCount) => bytes.slice(offset, offset + byteCount) };
}

export function encodeHeader({ signature, version }: FileFormat): Uint8Array {
  return concatBytes(utf8ToBytes(signature), Uint8Array.of(version));
}

function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(FRAME_PREFIX_BYTES);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

export function encodeFrame(content: Uint8Array): Uint8Array {
  return concatBytes(encodeUint32(content.length), content);
}

/** The additional data of an encrypted frame, which ties it to its format and its position. */
export function encodeFrameLabel(format: FileFormat, frameIndex: number): Uint8Array {
  return concatBytes(encodeHeader(format), encodeUint32(frameIndex));
}

export async function checkHeader(source: ByteSource, { signature, version }: FileFormat): Promise<void> {
  const header = source.sizeBytes < HEADER_LENGTH_BYTES ? [] : [...(await source.readRange(0, HEADER_LENGTH_BYTES))];
  const fileVersion = header.pop() ?? 0;
  if (String.fromCharCode(...header) !== signature) {
    throw new FileFormatError('unknownFormat', `The file does not start with ${signature}`);
  }
  if (fileVersion !== version) {
    const problem = fileVersion > version ? 'newerFormat' : 'damaged';
    throw new FileFormatError(problem, `${signature} version ${fileVersion} is not the supported version ${version}`);
  }
}

/** Locates the frame after `previous`, or the first frame. */
export async function locateNextFrame(source: ByteSource, previous?: FrameLocation): Promise<FrameLocation> {
  const prefixOffset = previous ? previous.offset + previous.byteCount : HEADER_LENGTH_BYTES;
  const offset = prefixOffset + FRAME_PREFIX_BYTES;
  if (offset <= source.sizeBytes) {
    const prefix = await source.readRange(prefixOffset, FRAME_PREFIX_BYTES);
    const byteCount = new DataView(prefix.buffer, prefix.byteOffset).getUint32(0);
    if (offset + byteCount <= source.sizeBytes) return { offset, byteCount };
  }
  throw new FileFormatError('damaged', `The frame at offset ${prefixOffset} exceeds the file size ${source.sizeBytes}`);
}

export function encodeJson(value: unknown): Uint8Array {
  return utf8ToBytes(JSON.stringify(value));
}

export function parseValue<T>(schema: z.ZodMiniType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new FileFormatError('damaged', `Invalid value at path ${result.error.issues[0]?.path.join('.')}`);
}

export function decodeJson<T>(schema: z.ZodMiniType<T>, bytes: Uint8Array): T {
  let value: unknown;
  try {
    value = JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new FileFormatError('damaged', 'A frame does not hold JSON');
  }
  return parseValue(schema, value);
}
