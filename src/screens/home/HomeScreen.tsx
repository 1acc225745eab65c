import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HomeEmptyState } from './HomeEmptyState';
import { ListFilter } from './ListFilter';
import { ReminderRow } from './ReminderRow';
import { useHeldCompletion } from './useHeldCompletion';
import { useHomeSections } from './useHomeSections';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { SectionCardList } from '../../components/SectionCardList';
import { TabScreen } from '../../components/TabScreen';
import { countDueReminders } from '../../domain/agenda';
import { parseSearchTerms } from '../../domain/search';
import { useAppState, useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { TabRoutes } from '../../navigation/routes';
import { layout, spacing } from '../../theme';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { SyncBanner } from '../sharing/SyncBanner';

function useSubtitle(): string {
  const { t, formatDate } = useLocalizer();
  const today = useToday();
  const reminders = useAppState((state) => state.reminders);
  const dueCount = useMemo(() => countDueReminders(reminders.values(), today), [reminders, today]);
  const date = formatDate(today, 'weekdayDayMonth');
  if (reminders.size === 0) return date;
  return `${date} · ${dueCount > 0 ? t('home.toDo', { count: dueCount }) : t('home.allDone')}`;
}

export function HomeScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Home'>): ReactElement {
  const { t } = useLocalizer();
  const subtitle = useSubtitle();
  const hasReminders = useAppState((state) => state.reminders.size > 0);
  const listId = useAppState(({ lists }) => lists.get(route.params?.listId ?? '')?.id ?? null);
  // `null` while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const searchTerms = useMemo(() => parseSearchTerms(query ?? ''), [query]);
  const { heldReminders, completeAndHold } = useHeldCompletion();
  const sections = useHomeSections({ listId, searchTerms, heldReminders });

  const searchButton =
    query === null ? (
      hasReminders && <IconButton icon="search-outline" label={t('common.search')} onPress={() => setQuery('')} />
    ) : (
      <IconButton icon="close" label={t('common.close')} onPress={() => setQuery(null)} />
    );

  return (
    <TabScreen title={t('common.tabs.Home')} subtitle={subtitle} actions={searchButton}>
      {query !== null && (
        <View style={styles.search}>
          <SearchField autoFocus value={query} onChange={setQuery} placeholder={t('home.searchPlaceholder')} />
        </View>
      )}
      <ListFilter listId={listId} onChange={(selectedId) => navigation.setParams({ listId: selectedId })} />
      <SectionCardList
        sections={sections}
        getKey={({ reminder }) => reminder.id}
        renderItem={({ reminder, dueDate }) => (
          <ReminderRow
            reminder={reminder}
            dueDate={dueDate}
            isChecked={heldReminders.has(reminder.id)}
            searchTerms={searchTerms}
            onComplete={completeAndHold}
          />
        )}
        header={
          <>
            <PermissionBanner />
            <SyncBanner listId={listId} />
          </>
        }
        emptyState={<HomeEmptyState isSearching={searchTerms.length > 0} listId={listId} />}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.cardInset, paddingBottom: spacing.sm },
});
