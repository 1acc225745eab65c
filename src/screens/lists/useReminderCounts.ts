import { useMemo } from 'react';

import { useAppState } from '../../hooks/useAppState';

/** Counts the reminders outside the trash per list or category. */
export function useReminderCounts(field: 'listId' | 'categoryId'): ReadonlyMap<string | null, number> {
  const reminders = useAppState((state) => state.reminders);
  return useMemo(() => {
    const counts = new Map<string | null, number>();
    for (const { [field]: labelId, state } of reminders.values()) {
      if (state !== 'trashed') counts.set(labelId, (counts.get(labelId) ?? 0) + 1);
    }
    return counts;
  }, [reminders, field]);
}
