import type { ReactElement } from 'react';

import type { LocalDate } from '../../domain/localDate';
import { computeProgress, type Reminder } from '../../domain/reminder';
import { useAppState, useToday } from '../../hooks/useAppState';
import { useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { ProgressRing } from '../ProgressRing';

export const STATE_ICONS = { paused: 'pause-outline', archived: 'archive-outline', trashed: 'trash-outline' } as const;

function useReminderIcon({ kind, state, categoryId, schedule }: Reminder): IconName {
  const categoryIcon = useAppState(({ categories }) => categories.get(categoryId ?? '')?.icon);
  if (state !== 'active') return STATE_ICONS[state];
  if (kind === 'birthday') return 'gift-outline';
  if (categoryIcon) return `${categoryIcon}-outline`;
  if (kind === 'contract') return 'document-text-outline';
  return schedule.scheduleType === 'once' ? 'flag-outline' : 'repeat-outline';
}

/** The category icon inside a ring that fills as the interval elapses. */
export function ReminderRing({ reminder, dueDate }: { reminder: Reminder; dueDate: LocalDate }): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const icon = useReminderIcon(reminder);
  const progress = reminder.state === 'active' ? computeProgress(reminder, dueDate, today) : 0;
  return (
    <ProgressRing progress={progress} size={38} strokeWidth={3} color={dueDate < today ? colors.danger : colors.ring}>
      <Icon name={icon} size={18} color={colors.textSecondary} />
    </ProgressRing>
  );
}
