import type { trash as english } from '../en/trash';

export const trash: typeof english = {};
