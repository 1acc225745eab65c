import { useEffect, type ReactElement, type ReactNode } from 'react';

import { refreshCalendarAccess, requestCalendarPermission } from '../../commands/calendar/calendarAccess';
import { EmptyState } from '../../components/EmptyState';
import { useAppState } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';

interface CalendarAccessPromptProps {
  purpose: 'import' | 'sync';
  /** Shown under the button. */
  children?: ReactNode;
}

/** Checks the permission when the screen opens. The calendar subscriber checks it again on each foreground. */
export function useHasCalendarAccess(): boolean {
  const { runCommand } = useCommand();
  useEffect(() => void runCommand(refreshCalendarAccess), [runCommand]);
  return useAppState(({ calendar }) => calendar.permission === 'granted');
}

/** Takes the place of import and sync: it asks for the permission, or links to the system settings after a refusal. */
export function CalendarAccessPrompt({ purpose, children }: CalendarAccessPromptProps): ReactElement {
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  const isDenied = useAppState(({ calendar }) => calendar.permission === 'denied');
  const content = isDenied
    ? {
        title: t('calendar.access.deniedTitle'),
        message: t(`calendar.access.${purpose}Denied`),
        action: {
          label: t('common.openSettings'),
          onPress: () => void runCommand(({ services }) => services.links.openSystemSettings()),
        },
      }
    : {
        title: t('calendar.access.title'),
        message: t(`calendar.access.${purpose}`),
        action: { label: t('calendar.access.action'), onPress: () => void runCommand(requestCalendarPermission) },
      };
  return (
    <EmptyState icon="calendar-outline" {...content}>
      {children}
    </EmptyState>
  );
}
