import * as z from 'zod/mini';

import { recordVersionSchema } from './recordVersion';

/** Lists and categories store a colour name; the theme maps it to a value per mode. */
export const LABEL_COLORS = ['green', 'blue', 'violet', 'pink', 'red', 'orange', 'amber', 'teal', 'gray'] as const;
export type LabelColor = (typeof LABEL_COLORS)[number];

export const listSchema = z.extend(recordVersionSchema, {
  /** `null` while the default list follows the app language. */
  name: z.nullable(z.string()),
  color: z.enum(LABEL_COLORS),
  sortOrder: z.number(),
  /** Set while the list is shared. */
  shareId: z.nullable(z.string()),
  ownerIsMe: z.boolean(),
  /** The name that other members of a shared list see for this user. */
  memberName: z.nullable(z.string()),
});

export type List = z.infer<typeof listSchema>;

/** Built-in identifiers are constants, so that two devices do not duplicate the records. */
export const DEFAULT_LIST_ID = 'list-default';

export const DEFAULT_LIST: List = {
  id: DEFAULT_LIST_ID,
  name: null,
  color: 'green',
  sortOrder: 0,
  shareId: null,
  ownerIsMe: true,
  memberName: null,
  updatedAt: 0,
  deviceId: '',
};

export function sortByOrder<T extends { id: string; sortOrder: number }>(records: Iterable<T>): T[] {
  return [...records].sort((first, second) => first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1));
}
