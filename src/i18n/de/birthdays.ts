import type { birthdays as english } from '../en/birthdays';

export const birthdays: typeof english = {};
