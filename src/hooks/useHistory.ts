import { useEffect, useState } from 'react';

import { useAppContext } from './useAppState';
import { loadHistory } from '../commands/reminders/history';
import type { Completion } from '../domain/reminder';

export type HistoryState = { status: 'loading' | 'loaded' | 'failed'; entries: readonly Completion[] };

/** Loads the history of one reminder, newest first, and again after each change to any history. */
export function useHistory(reminderId: string): HistoryState {
  const context = useAppContext();
  const [history, setHistory] = useState<HistoryState>({ status: 'loading', entries: [] });

  useEffect(() => {
    function reloadHistory(): void {
      loadHistory(context, reminderId).then(
        (entries) => setHistory({ status: 'loaded', entries }),
        (error: unknown) => {
          context.services.logger.logError('loadHistory', error);
          setHistory({ status: 'failed', entries: [] });
        },
      );
    }

    reloadHistory();
    return context.store.subscribe(({ lastChanges }, previous) => {
      if (lastChanges === previous.lastChanges) return;
      if (lastChanges.some(({ tableName }) => tableName === 'completions')) reloadHistory();
    });
  }, [context, reminderId]);

  return history;
}
