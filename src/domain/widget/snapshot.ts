import type { LocalDate } from '../localDate';
import type { Language, ThemeMode } from '../settings';

/** Raise it when a field changes its meaning or disappears. Native code ignores a snapshot of another version. */
export const SNAPSHOT_VERSION = 1;

export const WIDGET_SIZES = ['small', 'medium', 'large'] as const;
export type WidgetSize = (typeof WIDGET_SIZES)[number];
export const WIDGET_ROW_COUNTS: Record<WidgetSize, number> = { small: 1, medium: 3, large: 6 };

export type ItemStatus = 'hidden' | 'upcoming' | 'due' | 'late';

/** Applies from `startDate` until the next phase starts. */
export interface ItemPhase {
  startDate: LocalDate;
  status: ItemStatus;
  caption: string;
}

/** Applies from `startDate` until the next count starts. */
export interface DueCount {
  startDate: LocalDate;
  count: number;
}

export interface WidgetItem {
  reminderId: string;
  title: string;
  url: string;
  /** The accessibility label of the tick button. */
  tickLabel: string;
  /** `actionId`, `occurrenceDate` and `shownAt` are copied into the queue entry of a tick. */
  actionId: string;
  occurrenceDate: LocalDate;
  shownAt: number;
  phases: ItemPhase[];
}

/** Colours as `#RRGGBB`. */
export interface WidgetPalette {
  background: string;
  header: string;
  headerText: string;
  text: string;
  secondaryText: string;
  outline: string;
  danger: string;
}

export interface WidgetTexts {
  today: string;
  allDone: string;
  addLabel: string;
  lockedMessage: string;
  emptyMessage: string;
  /** Shown when every item of the snapshot is ticked or hidden. */
  moreMessage: string;
}

/** What the voice assistant answers. `{count}` is replaced natively. */
export interface AssistantTexts {
  added: string;
  notAdded: string;
  needsPlus: string;
  nothingDue: string;
  oneDue: string;
  manyDue: string;
}

/** All that the widgets and the voice assistant know. It stays correct as days pass without the app. */
export interface WidgetSnapshot {
  version: number;
  language: Language;
  /** App lock is on, and `items` is empty. */
  isLocked: boolean;
  /** No reminder has an open occurrence. */
  isEmpty: boolean;
  isAssistantAvailable: boolean;
  themeMode: ThemeMode;
  lightPalette: WidgetPalette;
  darkPalette: WidgetPalette;
  texts: WidgetTexts;
  assistantTexts: AssistantTexts;
  dueCounts: DueCount[];
  items: WidgetItem[];
}
