import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Reminder } from '../domain/reminder';

export const DETAIL_ROUTES = {
  task: 'ReminderDetail',
  birthday: 'BirthdayDetail',
  contract: 'ContractDetail',
} as const;

/** Returns a function that opens the detail screen for the reminder's kind. */
export function useOpenReminder(): (reminder: Pick<Reminder, 'id' | 'kind'>) => void {
  const navigation = useNavigation();
  return useCallback(({ id, kind }) => navigation.navigate(DETAIL_ROUTES[kind], { reminderId: id }), [navigation]);
}
