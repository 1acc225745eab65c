import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BirthdayRow } from './BirthdayRow';
import { describeCountdown } from './describeBirthday';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { SectionCardList, type CardSection } from '../../components/SectionCardList';
import { TabScreen } from '../../components/TabScreen';
import { listUpcomingBirthdays, type UpcomingBirthday } from '../../domain/birthday/upcomingBirthdays';
import { getMonthStart, type LocalDate } from '../../domain/localDate';
import { parseSearchTerms, searchReminders } from '../../domain/search';
import { useAppState, useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { Localizer } from '../../i18n/localizer';
import { layout, spacing } from '../../theme';

/** The search field appears when the list is longer than a screen. */
const MIN_SEARCHABLE_COUNT = 12;

function groupByMonth(
  { formatDate }: Localizer,
  birthdays: readonly UpcomingBirthday[],
  today: LocalDate,
): CardSection<UpcomingBirthday>[] {
  const months = [...new Set(birthdays.map(({ date }) => getMonthStart(date)))];
  return months.map((month) => ({
    key: month,
    title: formatDate(month, 'month', today),
    tone: month === getMonthStart(today) ? 'pink' : 'later',
    items: birthdays.filter(({ date }) => getMonthStart(date) === month),
  }));
}

function BirthdaysEmptyState({ isSearching }: { isSearching: boolean }): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  if (isSearching) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('birthdays.noResults.title')}
        message={t('birthdays.noResults.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="gift-outline"
      title={t('birthdays.empty.title')}
      message={t('birthdays.empty.message')}
      action={{ label: t('birthdays.empty.action'), onPress: () => navigation.navigate('PersonEditor') }}
    >
      <Button
        variant="plain"
        icon="calendar-outline"
        label={t('birthdays.import.title')}
        onPress={() => navigation.navigate('BirthdayImport')}
      />
    </EmptyState>
  );
}

export function BirthdaysScreen(): ReactElement {
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  const reminders = useAppState((state) => state.reminders);
  const [query, setQuery] = useState('');
  const searchTerms = useMemo(() => parseSearchTerms(query), [query]);
  const birthdays = useMemo(() => listUpcomingBirthdays(reminders.values(), today), [reminders, today]);
  const sections = useMemo(() => {
    const matches = new Set(
      searchReminders(
        birthdays.map(({ reminder }) => reminder),
        searchTerms,
        new Map(),
      ),
    );
    return groupByMonth(
      localizer,
      birthdays.filter(({ reminder }) => matches.has(reminder)),
      today,
    );
  }, [birthdays, searchTerms, localizer, today]);

  const next = birthdays.find(({ reminder }) => reminder.state === 'active');
  const subtitle =
    next && t('birthdays.next', { name: next.reminder.title, when: describeCountdown(localizer, next.daysLeft) });

  const importButton = birthdays.length > 0 && (
    <IconButton
      icon="calendar-outline"
      label={t('birthdays.import.title')}
      onPress={() => navigation.navigate('BirthdayImport')}
    />
  );

  return (
    <TabScreen title={t('common.tabs.Birthdays')} subtitle={subtitle} actions={importButton}>
      {(birthdays.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <View style={styles.search}>
          <SearchField value={query} onChange={setQuery} placeholder={t('birthdays.searchPlaceholder')} />
        </View>
      )}
      <SectionCardList
        sections={sections}
        getKey={({ reminder }) => reminder.id}
        renderItem={(birthday) => <BirthdayRow birthday={birthday} searchTerms={searchTerms} />}
        emptyState={<BirthdaysEmptyState isSearching={searchTerms.length > 0} />}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.cardInset, paddingBottom: spacing.sm },
});
