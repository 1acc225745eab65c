import { createDeviceLogger } from './deviceLogger';

test('the log omits the error message, which can hold user text', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);

  createDeviceLogger().logError('saveReminder', Object.assign(new Error('params: Dentist'), { code: 'SQLITE_FULL' }));

  expect(warn.mock.calls).toEqual([['saveReminder failed: name=Error code=SQLITE_FULL']]);
});
