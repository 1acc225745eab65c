import { LABEL_COLORS, sortByOrder, type LabelColor } from './list';
import { countCharacters } from './reminder';

export const MAX_LABEL_NAME_LENGTH = 40;

/** The fields that lists and categories have in common. */
export interface Label {
  id: string;
  name: string | null;
  color: LabelColor;
  sortOrder: number;
}

export type LabelNameError = 'nameMissing' | 'nameTooLong' | 'nameTaken';

/** An unchanged name is always valid, because imports and sync can store names that break these rules. */
export function validateLabelName(
  name: string,
  currentName: string | undefined,
  otherNames: readonly string[],
): LabelNameError | undefined {
  const trimmedName = name.trim();
  if (trimmedName === '') return 'nameMissing';
  if (trimmedName === currentName) return undefined;
  if (countCharacters(trimmedName) > MAX_LABEL_NAME_LENGTH) return 'nameTooLong';
  return otherNames.some((other) => other.toLowerCase() === trimmedName.toLowerCase()) ? 'nameTaken' : undefined;
}

export function getNextSortOrder(labels: Iterable<Label>): number {
  return (sortByOrder(labels).at(-1)?.sortOrder ?? -1) + 1;
}

/** Returns the first colour that no label uses, or cycles through the colours when all are in use. */
export function suggestLabelColor(labels: readonly Label[]): LabelColor {
  const unusedColor = LABEL_COLORS.find((color) => !labels.some((label) => label.color === color));
  return unusedColor ?? LABEL_COLORS[labels.length % LABEL_COLORS.length] ?? 'green';
}

/** Moves the label `id` by `offset` positions and returns the labels whose `sortOrder` changes. */
export function moveLabel<T extends Label>(labels: Iterable<T>, id: string, offset: number): T[] {
  const sortedLabels = sortByOrder(labels);
  const index = sortedLabels.findIndex((label) => label.id === id);
  if (index < 0 || !sortedLabels[index + offset]) return [];
  sortedLabels.splice(index + offset, 0, ...sortedLabels.splice(index, 1));
  return sortedLabels.flatMap((label, sortOrder) => (label.sortOrder === sortOrder ? [] : [{ ...label, sortOrder }]));
}
