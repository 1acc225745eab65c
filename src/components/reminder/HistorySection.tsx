import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { deleteHistoryEntry, redateHistoryEntry } from '../../commands/reminders/history';
import { countDaysBetween } from '../../domain/localDate';
import type { Completion } from '../../domain/reminder';
import { useAppState } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import type { HistoryState } from '../../hooks/useHistory';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { Localizer } from '../../i18n/localizer';
import { createStyles, radius, spacing } from '../../theme';
import { ActionSheet } from '../ActionSheet';
import { Button } from '../Button';
import { DatePickerSheet } from '../datePicker/DatePickerSheet';
import { FieldError } from '../FieldError';
import { Pressable } from '../Pressable';
import { Section } from '../Section';
import { Text } from '../Text';

const PAGE_SIZE = 10;

function describeOutcome({ t }: Localizer, { kind, doneOn, dueOn }: Completion): string | null {
  if (kind !== 'done') return t(`detail.history.${kind}`);
  if (!dueOn) return null;
  const daysLate = countDaysBetween(dueOn, doneOn);
  if (daysLate === 0) return t('detail.history.onTime');
  return t(daysLate > 0 ? 'dates.daysLate' : 'dates.daysEarly', { count: Math.abs(daysLate) });
}

function HistoryEntry({
  entry,
  isLast,
  onPress,
}: {
  entry: Completion;
  isLast: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const ownName = useAppState(
    ({ lists, reminders }) => lists.get(reminders.get(entry.reminderId)?.listId ?? '')?.memberName,
  );
  const actor =
    entry.actorName === null || entry.actorName === ownName ? localizer.t('detail.history.you') : entry.actorName;
  return (
    <Pressable onPress={onPress} pressedScale={1} style={styles.entry}>
      <View style={styles.track}>
        <View style={[styles.marker, entry.kind === 'skipped' && styles.skippedMarker]} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.texts}>
        <Text variant="row">{localizer.formatDate(entry.doneOn, 'dayMonthYear')}</Text>
        <Text variant="caption" color="textSecondary">
          {[actor, describeOutcome(localizer, entry)].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Pressable>
  );
}

function EntrySheet({ entry, onClose }: { entry: Completion; onClose: () => void }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { runUndoable } = useCommand();
  const [sheet, setSheet] = useState<'actions' | 'date'>('actions');

  function redateEntry(doneOn: string): void {
    void runUndoable(
      (context) => redateHistoryEntry(context, entry, doneOn),
      () => t('detail.history.redated'),
    );
  }

  function deleteEntry(): void {
    void runUndoable(
      (context) => deleteHistoryEntry(context, entry),
      () => t('detail.history.deleted'),
    );
  }

  if (sheet === 'date')
    return (
      <DatePickerSheet
        title={t('detail.doneOn')}
        range="past"
        value={entry.doneOn}
        onSelect={redateEntry}
        onClose={onClose}
      />
    );
  return (
    <ActionSheet
      title={formatDate(entry.doneOn, 'dayMonthYear')}
      onClose={onClose}
      actions={[
        {
          icon: 'calendar-outline',
          label: t('detail.history.redate'),
          keepsSheetOpen: true,
          onPress: () => setSheet('date'),
        },
        { icon: 'trash-outline', label: t('detail.history.delete'), isDestructive: true, onPress: deleteEntry },
      ]}
    />
  );
}

/** The timeline of completions. Tapping an entry offers to re-date or delete it. */
export function HistorySection({ history }: { history: HistoryState }): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [selectedEntry, setSelectedEntry] = useState<Completion | null>(null);
  const { status, entries } = history;
  const visibleEntries = entries.slice(0, visibleCount);

  return (
    <Section title={t('detail.history.title')}>
      {status === 'failed' && <FieldError message={t('detail.history.failed')} />}
      {status === 'loaded' && entries.length === 0 && <Text color="textSecondary">{t('detail.history.empty')}</Text>}
      <View style={styles.timeline}>
        {visibleEntries.map((entry) => (
          <HistoryEntry
            key={entry.id}
            entry={entry}
            isLast={entry === visibleEntries.at(-1)}
            onPress={() => setSelectedEntry(entry)}
          />
        ))}
      </View>
      {entries.length > visibleCount && (
        <Button
          variant="secondary"
          isCompact
          label={t('detail.history.showMore')}
          onPress={() => setVisibleCount(visibleCount + 3 * PAGE_SIZE)}
        />
      )}
      {selectedEntry && <EntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />}
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  timeline: { marginTop: spacing.xs },
  entry: { flexDirection: 'row', gap: spacing.xl },
  track: { alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.xs, paddingLeft: spacing.xxs },
  marker: {
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.text,
    backgroundColor: colors.brand,
  },
  skippedMarker: { borderColor: colors.outline, backgroundColor: colors.canvas },
  connector: { flex: 1, width: 2, backgroundColor: colors.separator },
  texts: { flex: 1, paddingBottom: spacing.lg },
}));
