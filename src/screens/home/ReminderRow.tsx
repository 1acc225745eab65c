import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { CardRow } from '../../components/CardRow';
import { Checkbox } from '../../components/Checkbox';
import { Icon, type IconName } from '../../components/Icon';
import { ReminderRing } from '../../components/reminder/ReminderRing';
import { SwipeableRow, type SwipeAction } from '../../components/SwipeableRow';
import { Text } from '../../components/Text';
import type { LocalDate } from '../../domain/localDate';
import { getActiveSnooze, isOpen, type Reminder } from '../../domain/reminder';
import { useAppState, useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useOpenReminder } from '../../hooks/useOpenReminder';
import { useReminderActions } from '../../hooks/useReminderActions';
import { describeOccasion, describeTiming } from '../../i18n/describeReminder';
import { joinNumberAndWord } from '../../i18n/joinNumberAndWord';
import { spacing, useTheme } from '../../theme';

interface ReminderRowProps {
  reminder: Reminder;
  dueDate: LocalDate;
  isChecked: boolean;
  searchTerms: readonly string[];
  onComplete: (reminder: Reminder) => void;
}

type RowContentProps = Pick<ReminderRowProps, 'reminder' | 'dueDate' | 'searchTerms'> & {
  actions: readonly SwipeAction[];
  isPressIgnored: boolean;
};

function RowContent({ reminder, dueDate, searchTerms, actions, isPressIgnored }: RowContentProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { colors } = useTheme();
  const today = useToday();
  const openReminder = useOpenReminder();
  const isShared = useAppState(({ lists }) => Boolean(lists.get(reminder.listId)?.shareId));

  const isSnoozed = getActiveSnooze(reminder, today) !== null;
  const isLate = dueDate < today && !isSnoozed && isOpen(reminder, today);
  const timing = describeTiming(localizer, reminder, dueDate, today);
  const facts = [...(isSnoozed ? [t('reminder.snoozed')] : []), describeOccasion(localizer, reminder, dueDate)].join(
    ' · ',
  );
  const marks: { icon: IconName; label: string }[] = [];
  if (reminder.urgent) marks.push({ icon: 'alarm-outline', label: t('reminder.urgent') });
  if (isShared) marks.push({ icon: 'people-outline', label: t('reminder.shared') });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    actions.find(({ label }) => label === nativeEvent.actionName)?.onPress();
  }

  return (
    <CardRow
      title={reminder.title}
      searchTerms={searchTerms}
      aria-label={[reminder.title, timing, facts, ...marks.map(({ label }) => label)].join(', ')}
      accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={() => isPressIgnored || openReminder(reminder)}
      style={actions.length > 0 && styles.contentAfterCheckbox}
      subtitle={
        <>
          <Text variant="caption" color={isLate ? 'danger' : 'textSecondary'} style={isLate && styles.late}>
            {timing}
          </Text>
          {` · ${joinNumberAndWord(facts)}`}
        </>
      }
      trailing={
        <View style={styles.trailing}>
          <View>
            {marks.map(({ icon }) => (
              <Icon key={icon} name={icon} size={16} color={colors.textSecondary} />
            ))}
          </View>
          <ReminderRing reminder={reminder} dueDate={dueDate} />
        </View>
      }
    />
  );
}

export const ReminderRow = memo(function ReminderRow({
  isChecked,
  onComplete,
  ...contentProps
}: ReminderRowProps): ReactElement {
  const { reminder } = contentProps;
  const { t } = useLocalizer();
  const today = useToday();
  const { snooze, pause } = useReminderActions();
  if (!isOpen(reminder, today)) return <RowContent {...contentProps} actions={[]} isPressIgnored={false} />;

  const doneAction: SwipeAction = {
    label: t('common.done'),
    icon: 'checkmark',
    tone: 'brand',
    onPress: () => onComplete(reminder),
  };
  const otherActions: SwipeAction[] = [
    {
      label: t('reminder.actions.snooze'),
      caption: t('reminder.actions.snoozeShort'),
      icon: 'moon-outline',
      tone: 'blue',
      onPress: () => void snooze(reminder.id),
    },
    {
      label: t('reminder.actions.pause'),
      icon: 'pause-outline',
      tone: 'amber',
      onPress: () => void pause(reminder.id),
    },
  ];

  return (
    <SwipeableRow
      itemKey={reminder.id}
      leadingAction={doneAction}
      trailingActions={otherActions}
      renderContent={(isSwipedOpen) => (
        <View style={styles.row}>
          <Checkbox
            label={t('reminder.markDone', { title: reminder.title })}
            isChecked={isChecked}
            onPress={() => isSwipedOpen || onComplete(reminder)}
          />
          <RowContent {...contentProps} actions={[doneAction, ...otherActions]} isPressIgnored={isSwipedOpen} />
        </View>
      )}
    />
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  contentAfterCheckbox: { flex: 1, paddingLeft: spacing.xs, gap: spacing.xs },
  late: { fontWeight: '600' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
