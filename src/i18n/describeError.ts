import type { Localizer } from './localizer';
import { AppError } from '../domain/appError';

export function describeError({ t }: Localizer, error: unknown): string {
  return t(`errors.${error instanceof AppError ? error.code : 'unknown'}`);
}
