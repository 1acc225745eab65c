function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares JSON values structurally. An absent property equals an `undefined` one. */
export function isDeepEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (!isObject(first) || !isObject(second)) return false;
  return Object.keys({ ...first, ...second }).every((key) => isDeepEqual(first[key], second[key]));
}

/** Lists the properties whose values differ between `first` and `second`. */
export function listChangedKeys<T extends object>(first: T, second: T): (keyof T)[] {
  const keys = Object.keys({ ...first, ...second }) as (keyof T)[];
  return keys.filter((key) => !isDeepEqual(first[key], second[key]));
}

/** Applies the difference between `base` and `edited` to `current`, keeping the other values of `current`. */
export function applyDifference<T extends object>(current: T, base: T, edited: T): T {
  const result = { ...current };
  for (const key of listChangedKeys(base, edited)) result[key] = edited[key];
  return result;
}
