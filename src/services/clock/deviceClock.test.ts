import { createDeviceClock } from './deviceClock';

const HOUR_MS = 3_600_000;
const mockGetUtcOffset = jest.fn();

jest.mock('expo', () => ({ requireNativeModule: () => ({ getUtcOffset: mockGetUtcOffset }) }));

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 11, 22, 58) });
  mockGetUtcOffset.mockReturnValue(HOUR_MS);
});

afterEach(() => jest.useRealTimers());

test('conversions follow a change of the system’s time zone without a restart', () => {
  const clock = createDeviceClock();

  mockGetUtcOffset.mockReturnValue(9 * HOUR_MS);

  expect(clock.getLocalDateTime(clock.getNow())).toEqual({ date: '2027-01-12', time: '07:58' });
  expect(clock.getInstant({ date: '2027-01-12', time: '09:00' })).toBe(Date.UTC(2027, 0, 12));
});

test('the listener is called once at local midnight', () => {
  const listener = jest.fn();
  createDeviceClock().subscribe(listener);

  jest.advanceTimersByTime(HOUR_MS);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('the listener is called after a change of time zone', () => {
  const listener = jest.fn();
  createDeviceClock().subscribe(listener);

  mockGetUtcOffset.mockReturnValue(0);
  jest.advanceTimersByTime(10_000);

  expect(listener).toHaveBeenCalledTimes(1);
});
