/** The Rondo mark, an open ring with a dot and a check, in a 100 × 100 box. */
export const MARK = {
  size: 100,
  cornerRadius: 23,
  strokeWidth: 10,
  ringPath: 'M 80 50 A 30 30 0 1 1 50 20',
  checkPath: 'M 38 51 L 47 60 L 62 42',
  dot: { cx: 71.5, cy: 28.5, r: 6 },
} as const;
