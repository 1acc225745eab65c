import type { appearance as english } from '../en/appearance';

export const appearance: typeof english = {};
