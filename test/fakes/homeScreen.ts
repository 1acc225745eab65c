// What the native widgets and the voice assistant do. Like them, it uses only the snapshot and the action queue.
import type { FakeServices } from './fakeServices';
import { getWidgetContent, type WidgetContent, type WidgetItem, type WidgetSnapshot } from '../../src/domain/widget';
import { getToday } from '../../src/services/clock/clock';

const SPOKEN_TITLE_COUNT = 6;

function requireSnapshot({ widgetHost }: FakeServices): WidgetSnapshot {
  const snapshot = widgetHost.getSnapshot();
  if (!snapshot) throw new Error('The app has not written a widget snapshot');
  return snapshot;
}

export function readWidgetContent(services: FakeServices): WidgetContent {
  const queuedActionIds = services.actionQueue.state.getState().actions.map(({ id }) => id);
  return getWidgetContent(requireSnapshot(services), getToday(services.clock), queuedActionIds);
}

export function tickWidgetItem({ actionQueue, clock }: FakeServices, item: WidgetItem): Promise<void> {
  const { actionId: id, reminderId, occurrenceDate, shownAt } = item;
  const tap = { tappedAt: clock.getNow(), tappedOn: getToday(clock) };
  return actionQueue.appendAction({ id, type: 'done', reminderId, occurrenceDate, shownAt, ...tap });
}

/** Resolves to the assistant's answer. */
export async function askAssistantToAdd(services: FakeServices, text: string): Promise<string> {
  const { actionQueue, cipher, clock, widgetHost } = services;
  const { isAssistantAvailable, assistantTexts, language } = requireSnapshot(services);
  if (!isAssistantAvailable) return assistantTexts.needsPlus;
  await actionQueue.appendAction({
    id: `assistant-${cipher.createId()}`,
    type: 'create',
    encryptedText: await widgetHost.encryptSpokenText(text),
    language,
    tappedAt: clock.getNow(),
    tappedOn: getToday(clock),
  });
  return assistantTexts.added;
}

export function askAssistantWhatIsDue(services: FakeServices): string {
  const { isAssistantAvailable, assistantTexts } = requireSnapshot(services);
  if (!isAssistantAvailable) return assistantTexts.needsPlus;
  const { dueCount, rows } = readWidgetContent(services);
  if (dueCount <= 0) return assistantTexts.nothingDue;
  const summary = dueCount === 1 ? assistantTexts.oneDue : assistantTexts.manyDue.replace('{count}', `${dueCount}`);
  const dueRows = rows.filter(({ phase }) => phase.status !== 'upcoming').slice(0, SPOKEN_TITLE_COUNT);
  return [summary, ...dueRows.map(({ item }) => `${item.title}.`)].join(' ');
}
