import { useCallback, useEffect, useRef, useState } from 'react';

import type { Reminder } from '../../domain/reminder';
import { useReminderActions } from '../../hooks/useReminderActions';

const HOLD_DURATION_MS = 1_300;

interface HeldCompletion {
  /** The reminders as they were before Done, for as long as their ticked rows stay in place. */
  heldReminders: ReadonlyMap<string, Reminder>;
  completeAndHold: (reminder: Reminder) => void;
}

/** Done is saved at once; only the row's move is delayed, so that closing the app loses nothing. */
export function useHeldCompletion(): HeldCompletion {
  const { complete } = useReminderActions();
  const [heldReminders, setHeldReminders] = useState<ReadonlyMap<string, Reminder>>(new Map());
  const timersRef = useRef(new Map<string, ReturnType<typeof setTimeout>>());

  useEffect(() => {
    const timers = timersRef.current;
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, []);

  const completeAndHold = useCallback(
    (reminder: Reminder) => {
      const timers = timersRef.current;
      if (timers.has(reminder.id)) return;

      function releaseRow(): void {
        clearTimeout(timers.get(reminder.id));
        timers.delete(reminder.id);
        setHeldReminders((held) => new Map([...held].filter(([id]) => id !== reminder.id)));
      }

      timers.set(reminder.id, setTimeout(releaseRow, HOLD_DURATION_MS));
      setHeldReminders((held) => new Map(held).set(reminder.id, reminder));
      void complete(reminder.id).then(({ isSuccess }) => isSuccess || releaseRow());
    },
    [complete],
  );

  return { heldReminders, completeAndHold };
}
