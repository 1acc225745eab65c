import { useEffect, useState } from 'react';

import { loadBirthdayCandidates } from '../../commands/birthdays/importBirthdays';
import type { BirthdayCandidate } from '../../domain/birthday/calendarImport';
import { useAppContext } from '../../hooks/useAppState';

interface CandidateSearch {
  status: 'loading' | 'loaded' | 'failed';
  candidates: readonly BirthdayCandidate[];
}

const LOADING: CandidateSearch = { status: 'loading', candidates: [] };

/** Searches the calendars on mount, on each foreground and on `retrySearch`. */
export function useBirthdayCandidates(): CandidateSearch & { retrySearch: () => void } {
  const context = useAppContext();
  const [search, setSearch] = useState(LOADING);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    function searchCalendars(): void {
      loadBirthdayCandidates(context).then(
        (candidates) => setSearch({ status: 'loaded', candidates }),
        (error: unknown) => {
          context.services.logger.logError('loadBirthdayCandidates', error);
          setSearch({ status: 'failed', candidates: [] });
        },
      );
    }

    searchCalendars();
    return context.services.lifecycle.subscribe((state) => {
      if (state === 'active') searchCalendars();
    });
  }, [context, attemptCount]);

  function retrySearch(): void {
    setSearch(LOADING);
    setAttemptCount(attemptCount + 1);
  }

  return { ...search, retrySearch };
}
