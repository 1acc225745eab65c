import { createDate, getDateParts, isLocalDate, type LocalDate } from '../localDate';
import type { Person } from './person';

/** A leap year, so that 29 February is valid when the birth year is unknown. */
export const UNKNOWN_BIRTH_YEAR = 2000;
const MIN_BIRTH_YEAR = 1900;

export type BirthDate = Pick<Person, 'birthDate' | 'yearKnown'>;

/** The text of the three input fields. An empty `year` means that the year is unknown. */
export type BirthDateInput = Record<'day' | 'month' | 'year', string>;

export type BirthDateError = 'dateMissing' | 'dateInvalid' | 'yearInvalid' | 'notLeapYear' | 'dateInFuture';

export type BirthDateResult = { status: 'valid'; value: BirthDate } | { status: 'invalid'; error: BirthDateError };

export function parseBirthDate({ day, month, year }: BirthDateInput, today: LocalDate): BirthDateResult {
  if (day === '' || month === '') return { status: 'invalid', error: 'dateMissing' };
  const dateWithoutYear = createDate(UNKNOWN_BIRTH_YEAR, Number(month), Number(day));
  if (!isLocalDate(dateWithoutYear)) return { status: 'invalid', error: 'dateInvalid' };
  if (year === '') return { status: 'valid', value: { birthDate: dateWithoutYear, yearKnown: false } };

  if (!/^\d{4}$/.test(year) || Number(year) < MIN_BIRTH_YEAR) return { status: 'invalid', error: 'yearInvalid' };
  const birthDate = createDate(Number(year), Number(month), Number(day));
  if (!isLocalDate(birthDate)) return { status: 'invalid', error: 'notLeapYear' };
  if (birthDate > today) return { status: 'invalid', error: 'dateInFuture' };
  return { status: 'valid', value: { birthDate, yearKnown: true } };
}

export function getBirthDateInput({ birthDate, yearKnown }: BirthDate): BirthDateInput {
  const { day, month, year } = getDateParts(birthDate);
  return { day: String(day), month: String(month), year: yearKnown ? String(year) : '' };
}
