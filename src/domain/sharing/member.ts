import * as z from 'zod/mini';

export const MAX_MEMBER_NAME_LENGTH = 40;

export const memberNameSchema = z.string().check(z.trim(), z.minLength(1), z.maxLength(MAX_MEMBER_NAME_LENGTH));

/** What the members of a list see of each other. The server stores it encrypted. */
export const profileSchema = z.object({
  name: memberNameSchema,
  /** Set by an owner whose Plus has lapsed; the list then takes no new reminders from anyone. */
  isLapsed: z.boolean(),
});

export type Profile = z.infer<typeof profileSchema>;

export interface Member {
  id: string;
  isOwner: boolean;
  /** `null` for an open invitation. */
  profile: Profile | null;
}
