import { useCallback, useEffect } from 'react';

import { loadBirthdayCandidates } from '../../commands/birthdays/importBirthdays';
import type { BirthdayCandidate } from '../../domain/birthday/calendarImport';
import { useAppContext } from '../../hooks/useAppState';
import { useAsyncValue, type AsyncState } from '../../hooks/useAsyncValue';

const NO_CANDIDATES: readonly BirthdayCandidate[] = [];

interface CandidateSearch {
  status: AsyncState<unknown>['status'];
  candidates: readonly BirthdayCandidate[];
  retrySearch: () => void;
}

/** Searches the calendars on mount, on each foreground and on `retrySearch`. */
export function useBirthdayCandidates(): CandidateSearch {
  const context = useAppContext();
  const loadCandidates = useCallback(() => loadBirthdayCandidates(context), [context]);
  const [search, retrySearch] = useAsyncValue('loadBirthdayCandidates', loadCandidates);

  useEffect(
    () =>
      context.services.lifecycle.subscribe((state) => {
        if (state === 'active') retrySearch();
      }),
    [context, retrySearch],
  );

  return { status: search.status, candidates: search.status === 'loaded' ? search.value : NO_CANDIDATES, retrySearch };
}
