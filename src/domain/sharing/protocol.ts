// The wire format of the share API. The server, the HTTP client and the fake all import it.
import * as z from 'zod/mini';

export const SHARE_LIMITS = {
  bodyBytes: 512 * 1024,
  changesPerRequest: 200,
  payloadBytes: 96 * 1024,
  profileBytes: 1024,
  /** The sum of `key`, `version` and `payload` over the records of one list. */
  listBytes: 32 * 1024 * 1024,
  /** Includes the owner and open invitations. */
  membersPerList: 20,
  changesPerPage: 500,
  /** A page ends with the change that reaches this size. */
  pageBytes: 1024 * 1024,
};

export type ShareLimits = typeof SHARE_LIMITS;

export const ID_BYTES = 16;
export const TOKEN_BYTES = 32;

function createBase64UrlSchema(minimumLength: number, maximumLength: number): z.ZodMiniString<string> {
  return z.string().check(z.minLength(minimumLength), z.maxLength(maximumLength), z.regex(/^[\w-]*$/));
}

export const identifierSchema = createBase64UrlSchema(22, 22);
export const tokenSchema = createBase64UrlSchema(43, 43);

/** One encrypted change. A transport keeps one envelope per `key`. */
export const envelopeSchema = z.object({
  key: identifierSchema,
  /** Compared bytewise; the greater one replaces the other. */
  version: createBase64UrlSchema(1, 100),
  payload: createBase64UrlSchema(1, SHARE_LIMITS.payloadBytes),
});

export const changesBodySchema = z.object({
  changes: z.array(envelopeSchema).check(
    z.minLength(1),
    z.maxLength(SHARE_LIMITS.changesPerRequest),
    z.refine((changes) => new Set(changes.map(({ key }) => key)).size === changes.length, 'Duplicate key'),
  ),
});

export const profileBodySchema = z.object({ profile: createBase64UrlSchema(1, SHARE_LIMITS.profileBytes) });

export const grantSchema = z.object({ shareId: identifierSchema, memberId: identifierSchema, token: tokenSchema });

export const listPageSchema = z.object({
  changes: z.array(z.object({ key: z.string(), version: z.string(), payload: z.string() })),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The member that the token belongs to. */
  memberId: z.string(),
  /** `profile` is ciphertext, and `null` until the invitation is accepted. */
  members: z.array(z.object({ id: z.string(), isOwner: z.boolean(), profile: z.nullable(z.string()) })),
});

export type Envelope = z.infer<typeof envelopeSchema>;
export type Grant = z.infer<typeof grantSchema>;
export type ListPage = z.infer<typeof listPageSchema>;

export function getEnvelopeSize({ key, version, payload }: Envelope): number {
  return key.length + version.length + payload.length;
}
