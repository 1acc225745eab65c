import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceTimePicker } from './DeviceTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function pickTime(hour: number, minute: number) {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<DeviceTimePicker value="09:00" accessibilityLabel="Time" {...handlers} />);
  fireEvent(screen.getByLabelText('Time'), 'valueChange', {}, new Date(Date.UTC(2001, 0, 3, hour, minute)));
  return handlers;
}

test('a picked time is reported as wall-clock time', () => {
  expect(pickTime(7, 5).onChange).toHaveBeenCalledWith('07:05');
});

test('only the Android dialog closes after a pick', () => {
  expect(pickTime(7, 5).onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('the picker shows the time in GMT, whatever zone the process and the system use', () => {
  render(<DeviceTimePicker value="09:00" accessibilityLabel="Time" />);

  expect(screen.getByLabelText('Time').props).toMatchObject({
    timeZoneName: 'GMT',
    value: new Date(Date.UTC(2001, 0, 3, 9)),
  });
});
