import { AppError } from '../../domain/appError';
import { validateLabelName, type Label, type LabelNameError } from '../../domain/label';

export interface LabelNameInput<T extends Label> {
  name: string;
  /** `undefined` for a new list or category. */
  current: T | undefined;
  labels: Iterable<T>;
  /** Returns the displayed name, which is translated for built-in records. */
  getName: (label: T) => string;
}

export function findLabelNameError<T extends Label>(input: LabelNameInput<T>): LabelNameError | undefined {
  const { name, current, labels, getName } = input;
  const otherNames = [...labels].filter(({ id }) => id !== current?.id).map(getName);
  return validateLabelName(name, current && getName(current), otherNames);
}

/** Validates `name` and returns the value to store. An unchanged built-in name stays `null` and follows the language. */
export function resolveLabelName<T extends Label>(input: LabelNameInput<T>): string | null {
  const error = findLabelNameError(input);
  if (error) throw new AppError('invalidInput', `Invalid label name: ${error}`);
  const { current, getName } = input;
  const name = input.name.trim();
  return current && getName(current) === name ? current.name : name;
}
