import { addDays } from '../../../src/domain/localDate';
import { TODAY } from '../../builders';
import type { FakeNotification } from '../../fakes/fakeNotifier';
import { launchTestApp, type TestApp } from '../../testApp';

export const WEEKLY_FIXED = { scheduleType: 'everyNWeeks', anchorMode: 'fixed' } as const;

/** Lets the subscribers finish what they started by themselves, without asking for a refresh. */
export function flushSubscribers(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

export async function advanceClock(app: TestApp, date: string, time: string) {
  await app.refresh();
  app.services.clock.setLocalTime(date, time);
  await app.refresh();
}

export async function changeTimeZone(app: TestApp, timeZoneName: string) {
  await app.refresh();
  app.services.clock.state.setState({ timeZoneName });
  await flushSubscribers();
}

export async function relaunchApp(app: TestApp): Promise<TestApp> {
  await app.refresh();
  await app.stop();
  return launchTestApp(app.services);
}

/** Lists the notifications of reminders, without the overdue summaries. */
export function listPending({ services }: TestApp): FakeNotification[] {
  return services.notifier.state.getState().pending.filter(({ payload }) => payload.target);
}

export function listDelivered({ services }: TestApp): FakeNotification[] {
  return services.notifier.state.getState().delivered.filter(({ payload }) => payload.target);
}

export function resetCallCounts({ services }: TestApp) {
  services.notifier.state.setState({ scheduleCallCount: 0, cancelCallCount: 0 });
}

export const NO_SUMMARY = { settings: { overdueSummary: false } };
export const SHOWN_TITLES = { settings: { lockScreenGeneric: false } };

export async function addSuccessiveOneOffs(app: TestApp, count: number) {
  for (let index = 0; index < count; index += 1) {
    await app.addReminder({ schedule: { scheduleType: 'once', anchorDate: addDays(TODAY, index) } });
  }
  await app.refresh();
}
