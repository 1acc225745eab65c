import { Alert } from 'react-native';

import { createDeviceDialogs } from './deviceDialogs';

const CONFIRMATION = { title: 'Delete?', confirmLabel: 'Delete', cancelLabel: 'Cancel', isDestructive: true };

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (label, expected) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) => buttons.find(({ text }) => text === label).onPress());

  expect(await createDeviceDialogs().requestConfirmation(CONFIRMATION)).toBe(expected);
});

test('dismissing the alert declines', async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, _buttons, options) => options.onDismiss());

  expect(await createDeviceDialogs().requestConfirmation(CONFIRMATION)).toBe(false);
});
