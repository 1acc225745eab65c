import DateTimePicker from '@react-native-community/datetimepicker';
import { useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { TimePickerProps } from './timePicker';
import { createTime, getMinuteOfDay } from '../../domain/localDate';

export function DeviceTimePicker(props: TimePickerProps): ReactElement {
  const { value, onChange, onClose, uses24HourClock, colorScheme, textColor, accentColor } = props;
  // The picker takes a Date. No time zone has a DST transition on this day, so every time exists.
  const date = useMemo(() => new Date(2001, 0, 3, 0, getMinuteOfDay(value)), [value]);

  function handleValueChange(_event: unknown, picked: Date): void {
    onChange(createTime(picked.getHours() * 60 + picked.getMinutes()));
    if (Platform.OS === 'android') onClose();
  }

  return (
    <DateTimePicker
      mode="time"
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      value={date}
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
