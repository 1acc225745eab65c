import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { DatePickerSheet } from '../../components/datePicker/DatePickerSheet';
import type { LocalDate } from '../../domain/localDate';
import type { Reminder } from '../../domain/reminder';
import { useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useReminderActions } from '../../hooks/useReminderActions';
import { useTapGuard } from '../../hooks/useTapGuard';
import { spacing } from '../../theme';

export function DetailFooter({ reminder }: { reminder: Reminder }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const today = useToday();
  const { complete, resume, restore } = useReminderActions();
  const runOnce = useTapGuard();
  // `null` stands for today, so that the default follows midnight.
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const [isPickingDate, setIsPickingDate] = useState(false);

  if (reminder.state === 'paused')
    return (
      <Button icon="play" label={t('reminder.actions.resume')} onPress={() => runOnce(() => resume(reminder.id))} />
    );
  if (reminder.state !== 'active')
    return <Button icon="arrow-undo" label={t('common.restore')} onPress={() => runOnce(() => restore(reminder.id))} />;

  const doneOn = pickedDate ?? today;
  const dateLabel = doneOn === today ? t('dates.today') : formatDate(doneOn, 'dayShortMonth', today);

  async function markDone(): Promise<void> {
    const { isSuccess } = await complete(reminder.id, pickedDate ?? undefined);
    if (isSuccess) setPickedDate(null);
  }

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={dateLabel}
        accessibilityLabel={t('detail.doneOnLabel', { date: dateLabel })}
        onPress={() => setIsPickingDate(true)}
        style={styles.date}
      />
      <Button icon="checkmark" label={t('detail.doneShort')} onPress={() => runOnce(markDone)} style={styles.done} />
      {isPickingDate && (
        <DatePickerSheet
          title={t('detail.doneOn')}
          range="past"
          value={doneOn}
          onSelect={setPickedDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  date: { flexGrow: 1 },
  done: { flexGrow: 12 },
});
