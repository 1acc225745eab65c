import { getBirthDateInput } from '../../domain/birthday';
import {
  filterNewCandidates,
  findBirthdayCandidates,
  getNextLeapDay,
  type BirthdayCandidate,
} from '../../domain/birthday/calendarImport';
import { EMPTY_PERSON_DRAFT } from '../../domain/birthday/personDraft';
import { addMonths } from '../../domain/localDate';
import type { AppContext } from '../appContext';
import { runTransaction, type Commit } from '../transaction';
import { insertPerson } from './savePerson';

/** Reads the coming year of every calendar, and the next 29 February. Needs the calendar permission. */
export async function loadBirthdayCandidates({ services, store }: AppContext): Promise<BirthdayCandidate[]> {
  const { today } = store.getState();
  const calendars = await services.calendar.listCalendars();
  const calendarIds = calendars.map(({ id }) => id);
  const leapDay = getNextLeapDay(today);
  const leapDayEvents = await services.calendar.listEvents(calendarIds, leapDay, leapDay);
  const comingEvents = await services.calendar.listEvents(calendarIds, today, addMonths(today, 12));
  return findBirthdayCandidates([...leapDayEvents, ...comingEvents], calendars);
}

/** Skips people who exist already. The commit's result is the number of people added. */
export function importBirthdays(
  context: AppContext,
  candidates: readonly BirthdayCandidate[],
): Promise<Commit<number>> {
  return runTransaction(context, (transaction) => {
    const newCandidates = filterNewCandidates(candidates, transaction.state.reminders.values());
    for (const { eventId, name, birthDate } of newCandidates) {
      const birthDateInput = getBirthDateInput({ birthDate, yearKnown: false });
      insertPerson(transaction, { ...EMPTY_PERSON_DRAFT, title: name, birthDateInput, giftLeadDays: 0 }, eventId);
    }
    return newCandidates.length;
  });
}
