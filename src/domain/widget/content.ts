import type { LocalDate } from '../localDate';
import type { ItemPhase, WidgetItem, WidgetSnapshot } from './snapshot';

export interface WidgetRow {
  item: WidgetItem;
  phase: ItemPhase;
}

export interface WidgetContent {
  heading: string;
  dueCount: number;
  rows: WidgetRow[];
  /** Shown when `rows` is empty. */
  message: string;
}

/** Falls back to the first value, because travel can move the date back. */
function findCurrent<T extends { startDate: LocalDate }>(values: readonly T[], today: LocalDate): T | undefined {
  return values.filter(({ startDate }) => startDate <= today).at(-1) ?? values[0];
}

function getMessage({ isLocked, isEmpty, texts }: WidgetSnapshot): string {
  if (isLocked) return texts.lockedMessage;
  return isEmpty ? texts.emptyMessage : texts.moreMessage;
}

/** Looks up what a widget shows on `today`. `WidgetContent.swift` and `WidgetContent.kt` do the same. */
export function getWidgetContent(
  snapshot: WidgetSnapshot,
  today: LocalDate,
  queuedActionIds: readonly string[] = [],
): WidgetContent {
  const rows: WidgetRow[] = [];
  let dueCount = findCurrent(snapshot.dueCounts, today)?.count ?? 0;
  for (const item of snapshot.items) {
    const phase = findCurrent(item.phases, today);
    if (!phase || phase.status === 'hidden') continue;
    if (!queuedActionIds.includes(item.actionId)) rows.push({ item, phase });
    else if (phase.status !== 'upcoming') dueCount -= 1;
  }
  const heading = dueCount > 0 || snapshot.isEmpty ? snapshot.texts.today : snapshot.texts.allDone;
  return { heading, dueCount, rows, message: getMessage(snapshot) };
}
