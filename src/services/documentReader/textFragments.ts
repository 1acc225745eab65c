/** A recognised run of text. The coordinates share one unit per axis, and `top` grows downwards. */
export interface TextFragment {
  text: string;
  left: number;
  top: number;
  height: number;
}

function getCenter({ top, height }: TextFragment): number {
  return top + height / 2;
}

function isSameRow(first: TextFragment, second: TextFragment): boolean {
  return Math.abs(getCenter(first) - getCenter(second)) < Math.min(first.height, second.height) / 2;
}

/** Recognition returns a table column by column. Joining by row puts each label beside its value again. */
export function joinFragments(fragments: readonly TextFragment[]): string {
  const rows: TextFragment[][] = [];
  for (const fragment of [...fragments].sort((first, second) => getCenter(first) - getCenter(second))) {
    const row = rows.at(-1);
    if (row?.[0] && isSameRow(row[0], fragment)) row.push(fragment);
    else rows.push([fragment]);
  }
  return rows
    .map((row) => row.sort((first, second) => first.left - second.left))
    .map((row) => row.map(({ text }) => text.trim()).join(' '))
    .join('\n');
}
