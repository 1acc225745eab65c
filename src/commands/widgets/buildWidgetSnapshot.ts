import type { AgendaEntry } from '../../domain/agenda';
import { createReminderUrl } from '../../domain/appLink';
import type { LocalDate } from '../../domain/localDate';
import { getFeatureAccess } from '../../domain/plus';
import {
  computeOutlook,
  getItemStatus,
  getListedDate,
  listPhaseDates,
  SNAPSHOT_VERSION,
  type ItemPhase,
  type WidgetItem,
  type WidgetPalette,
  type WidgetSnapshot,
} from '../../domain/widget';
import { describeDay } from '../../i18n/describeDate';
import { describeOccasion } from '../../i18n/describeReminder';
import { getLocalizer, type Localizer } from '../../i18n/localizer';
import type { AppState } from '../../store/appStore';
import type { Colors } from '../../theme/colors';
import { getColors } from '../../theme/palettes';

export type SnapshotInput = Pick<AppState, 'reminders' | 'settings' | 'deviceLocale' | 'today'>;

function buildPalette({ card, tones, text, textSecondary, outline, danger }: Colors): WidgetPalette {
  const { background: header, text: headerText } = tones.brand;
  return { background: card, header, headerText, text, secondaryText: textSecondary, outline, danger };
}

/** A late caption names the date and not a number of days, so that it stays correct. */
function buildPhase(localizer: Localizer, entry: AgendaEntry, startDate: LocalDate): ItemPhase {
  const { t, formatDate, formatTime } = localizer;
  const { reminder, dueDate } = entry;
  const status = getItemStatus(entry, startDate);
  if (status === 'hidden') return { startDate, status, caption: '' };
  if (status === 'late') {
    const date = formatDate(dueDate, 'dayShortMonth', startDate);
    return { startDate, status, caption: t('widgets.lateSince', { date }) };
  }

  const parts = [describeDay(localizer, getListedDate(entry, startDate), startDate)];
  if (reminder.kind !== 'task') parts.push(describeOccasion(localizer, reminder, dueDate));
  else if (status === 'due') parts.push(formatTime(reminder.notifyTime));
  return { startDate, status, caption: parts.join(' · ') };
}

function buildItem(localizer: Localizer, entry: AgendaEntry, today: LocalDate): WidgetItem {
  const { id, title, updatedAt, lastRecordedAt } = entry.reminder;
  return {
    reminderId: id,
    title,
    url: createReminderUrl(id),
    tickLabel: localizer.t('reminder.markDone', { title }),
    // `updatedAt` distinguishes a tick after Undo from a second delivery of the first tick.
    actionId: `widget-${id}-${entry.dueDate}-${updatedAt}`,
    occurrenceDate: entry.dueDate,
    // Any later completion makes the tick stale. Unlike the current time, this keeps the snapshot unchanged.
    shownAt: lastRecordedAt,
    phases: listPhaseDates(entry, today).map((date) => buildPhase(localizer, entry, date)),
  };
}

/** The same input gives an equal snapshot. With app lock on it holds no user text. */
export function buildWidgetSnapshot(input: SnapshotInput): WidgetSnapshot {
  const { reminders, settings, today } = input;
  const localizer = getLocalizer(input);
  const { t, language } = localizer;
  const { entries, dueCounts } = computeOutlook(reminders.values(), today);
  return {
    version: SNAPSHOT_VERSION,
    language,
    isLocked: settings.appLock,
    isEmpty: entries.length === 0,
    isAssistantAvailable: getFeatureAccess('voice', settings) === 'available',
    themeMode: settings.themeMode,
    lightPalette: buildPalette(getColors(settings, 'light')),
    darkPalette: buildPalette(getColors(settings, 'dark')),
    texts: t('widgets.texts', { returnObjects: true }),
    assistantTexts: t('widgets.answers', { returnObjects: true }),
    dueCounts,
    items: settings.appLock ? [] : entries.map((entry) => buildItem(localizer, entry, today)),
  };
}
