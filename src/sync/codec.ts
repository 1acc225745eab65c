import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import * as z from 'zod/mini';

import { categorySchema, type Category } from '../domain/category';
import { encodeVersion, parseChange, type Change } from '../domain/merge';
import { decodeBase64Url, encodeBase64Url } from '../domain/sharing/base64Url';
import { profileSchema, type Profile } from '../domain/sharing/member';
import { ID_BYTES, type Envelope } from '../domain/sharing/protocol';
import { KEY_LENGTH_BYTES, type Cipher } from '../services/cipher/cipher';

const MESSAGE_FORMAT = 1;

const messageSchema = z.object({
  format: z.literal(MESSAGE_FORMAT),
  change: z.unknown(),
  category: z.optional(categorySchema),
});

export interface Message {
  change: Change;
  /** The user-defined category of a shared reminder, for members who lack it. */
  category?: Category;
}

/** The `open` functions reject when decryption or validation fails. */
export interface Codec {
  getEnvelopeKey: (recordId: string) => string;
  sealMessage: (message: Message) => Promise<Envelope>;
  openMessage: (envelope: Envelope) => Promise<Message>;
  sealProfile: (memberId: string, profile: Profile) => Promise<string>;
  openProfile: (memberId: string, sealed: string) => Promise<Profile>;
}

export async function createChannelKey(cipher: Cipher): Promise<string> {
  return encodeBase64Url(await cipher.createRandomBytes(KEY_LENGTH_BYTES));
}

export function createCodec(cipher: Cipher, channelKey: string): Codec {
  const encoder = new TextEncoder();
  const decoder = new TextDecoder();
  const deriveKey = (purpose: string): Uint8Array =>
    hkdf(sha256, decodeBase64Url(channelKey), undefined, encoder.encode(`rondo/v1/${purpose}`), KEY_LENGTH_BYTES);
  const encryptionKey = deriveKey('encryption');
  const namingKey = deriveKey('naming');

  // The additional data binds a ciphertext to its row, so that a server cannot exchange two of them.
  async function sealJson(value: object, additionalData: string): Promise<string> {
    const plaintext = encoder.encode(JSON.stringify(value));
    return encodeBase64Url(await cipher.encryptBytes(encryptionKey, plaintext, encoder.encode(additionalData)));
  }

  async function openJson(sealed: string, additionalData: string): Promise<unknown> {
    const plaintext = await cipher.decryptBytes(encryptionKey, decodeBase64Url(sealed), encoder.encode(additionalData));
    return JSON.parse(decoder.decode(plaintext));
  }

  const getEnvelopeKey = (recordId: string): string =>
    encodeBase64Url(hmac(sha256, namingKey, encoder.encode(recordId)).subarray(0, ID_BYTES));

  return {
    getEnvelopeKey,
    async sealMessage(message) {
      const key = getEnvelopeKey(message.change.id);
      const version = encodeVersion(message.change);
      return { key, version, payload: await sealJson({ format: MESSAGE_FORMAT, ...message }, `${key}:${version}`) };
    },
    async openMessage({ key, version, payload }) {
      const message = messageSchema.parse(await openJson(payload, `${key}:${version}`));
      const change = parseChange(message.change);
      if (encodeVersion(change) !== version) throw new Error('envelope.version differs from the version of the change');
      return { change, category: message.category };
    },
    sealProfile: (memberId, profile) => sealJson(profile, `profile:${memberId}`),
    openProfile: async (memberId, sealed) => profileSchema.parse(await openJson(sealed, `profile:${memberId}`)),
  };
}
