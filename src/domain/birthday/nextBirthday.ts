import { addMonths, getDateParts, type LocalDate } from '../localDate';

interface NextBirthdayInput {
  birthDate: LocalDate;
  yearKnown: boolean;
  today: LocalDate;
}

export interface NextBirthday {
  date: LocalDate;
  /** The age reached on `date`, or `null` when the birth year is unknown. */
  age: number | null;
}

export function computeNextBirthday({ birthDate, yearKnown, today }: NextBirthdayInput): NextBirthday {
  const ageThisYear = getDateParts(today).year - getDateParts(birthDate).year;
  const hasPassed = addMonths(birthDate, ageThisYear * 12) < today;
  const age = hasPassed ? ageThisYear + 1 : ageThisYear;
  return { date: addMonths(birthDate, age * 12), age: yearKnown ? age : null };
}
