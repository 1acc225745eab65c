import DateTimePicker from '@react-native-community/datetimepicker';
import { useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { TimePickerProps } from './timePicker';
import { createTime, getMinuteOfDay } from '../../domain/localDate';

export function DeviceTimePicker(props: TimePickerProps): ReactElement {
  const { value, onChange, onClose, uses24HourClock, colorScheme, textColor, accentColor } = props;
  // Both sides use GMT, because after travel Hermes keeps the old time zone while the native picker has the new one.
  const date = useMemo(() => new Date(Date.UTC(2001, 0, 3, 0, getMinuteOfDay(value))), [value]);

  function handleValueChange(_event: unknown, picked: Date): void {
    onChange(createTime(picked.getUTCHours() * 60 + picked.getUTCMinutes()));
    if (Platform.OS === 'android') onClose();
  }

  return (
    <DateTimePicker
      mode="time"
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      value={date}
      timeZoneName="GMT"
      onValueChange={handleValueChange}
      onDismiss={onClose}
      is24Hour={uses24HourClock}
      themeVariant={colorScheme}
      textColor={textColor}
      accentColor={accentColor}
      accessibilityLabel={props.accessibilityLabel}
    />
  );
}
