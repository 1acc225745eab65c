import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reminder } from '../../domain/reminder';
import { useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { getCategoryName, getListName } from '../../i18n/recordNames';
import { radius, spacing, useTheme } from '../../theme';
import { Text } from '../Text';

/** The list and the category, for the line under a detail screen's title. */
export function ReminderLabels({ reminder }: { reminder: Reminder }): ReactElement {
  const localizer = useLocalizer();
  const { colors } = useTheme();
  const list = useAppState(({ lists }) => lists.get(reminder.listId));
  const category = useAppState(({ categories }) => categories.get(reminder.categoryId ?? ''));
  const labels = [
    list && getListName(localizer, list),
    list?.shareId && localizer.t('reminder.shared'),
    category && getCategoryName(localizer, category),
  ];
  return (
    <View style={styles.row}>
      {list && <View style={[styles.dot, { backgroundColor: colors.labels[list.color] }]} />}
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {labels.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.md,
    marginBottom: spacing.xl,
  },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
  text: { flex: 1 },
});
