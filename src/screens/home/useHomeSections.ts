import { useMemo } from 'react';

import type { CardSection } from '../../components/SectionCardList';
import { AGENDA_SECTIONS, buildAgenda, buildSearchAgenda, type AgendaEntry } from '../../domain/agenda';
import type { Reminder } from '../../domain/reminder';
import { searchReminders } from '../../domain/search';
import { useAppState, useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { getCategoryName } from '../../i18n/recordNames';

interface HomeFilter {
  listId: string | null;
  searchTerms: readonly string[];
  /** Shown in place of the stored reminders with the same identifier. */
  heldReminders: ReadonlyMap<string, Reminder>;
}

export function useHomeSections({ listId, searchTerms, heldReminders }: HomeFilter): CardSection<AgendaEntry>[] {
  const localizer = useLocalizer();
  const today = useToday();
  const storedReminders = useAppState((state) => state.reminders);
  const categories = useAppState((state) => state.categories);

  return useMemo(() => {
    let reminders = [...storedReminders.values()];
    if (heldReminders.size > 0) reminders = reminders.map((reminder) => heldReminders.get(reminder.id) ?? reminder);
    if (listId) reminders = reminders.filter((reminder) => reminder.listId === listId);

    const categoryNames = new Map([...categories].map(([id, category]) => [id, getCategoryName(localizer, category)]));
    const agenda =
      searchTerms.length > 0
        ? buildSearchAgenda(searchReminders(reminders, searchTerms, categoryNames), today)
        : buildAgenda(reminders, today);
    return AGENDA_SECTIONS.map((key) => ({
      key,
      title: localizer.t(`home.sections.${key}`),
      tone: key === 'inactive' ? 'gray' : key,
      items: agenda[key],
    }));
  }, [storedReminders, heldReminders, listId, searchTerms, categories, localizer, today]);
}
