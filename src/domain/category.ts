import * as z from 'zod/mini';

import { LABEL_COLORS, type LabelColor } from './list';
import { recordVersionSchema } from './recordVersion';

export const CATEGORY_ICONS = [
  'home',
  'flame',
  'car',
  'heart',
  'leaf',
  'paw',
  'wallet',
  'water',
  'trash',
  'cafe',
  'bed',
  'shirt',
  'construct',
  'flash',
  'wifi',
  'phone-portrait',
  'laptop',
  'tv',
  'bicycle',
  'barbell',
  'medkit',
  'school',
  'briefcase',
  'cart',
  'restaurant',
  'airplane',
  'people',
  'shield-checkmark',
  'document-text',
  'pricetag',
] as const;

export const categorySchema = z.extend(recordVersionSchema, {
  /** `null` while a built-in category follows the app language. */
  name: z.nullable(z.string()),
  icon: z.enum(CATEGORY_ICONS),
  color: z.enum(LABEL_COLORS),
  sortOrder: z.number(),
});

export type Category = z.infer<typeof categorySchema>;
export type CategoryIcon = Category['icon'];

const BUILT_IN_STYLES = {
  'category-home': { icon: 'home', color: 'teal' },
  'category-safety': { icon: 'flame', color: 'red' },
  'category-vehicle': { icon: 'car', color: 'blue' },
  'category-health': { icon: 'heart', color: 'pink' },
  'category-garden': { icon: 'leaf', color: 'green' },
  'category-pets': { icon: 'paw', color: 'orange' },
  'category-finance': { icon: 'wallet', color: 'amber' },
} satisfies Record<string, { icon: CategoryIcon; color: LabelColor }>;

export type BuiltInCategoryId = keyof typeof BUILT_IN_STYLES;

export function isBuiltInCategoryId(id: string): id is BuiltInCategoryId {
  return id in BUILT_IN_STYLES;
}

export const BUILT_IN_CATEGORIES: Category[] = Object.entries(BUILT_IN_STYLES).map(([id, style], sortOrder) => ({
  ...style,
  id,
  name: null,
  sortOrder,
  updatedAt: 0,
  deviceId: '',
}));
