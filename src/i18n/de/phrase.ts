import type { phrase as english } from '../en/phrase';

export const phrase: typeof english = {};
