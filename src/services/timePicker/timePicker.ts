import type { ComponentType } from 'react';

import type { LocalTime } from '../../domain/localDate';

export interface TimePickerProps {
  value: LocalTime;
  onChange: (value: LocalTime) => void;
  /** Called by a picker that is a dialog, as on Android, when it closes. */
  onClose: () => void;
  accessibilityLabel: string;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  textColor: string;
  accentColor: string;
}

export type TimePicker = ComponentType<TimePickerProps>;
