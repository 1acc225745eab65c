import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { TimePickerProps } from '../../src/services/timePicker/timePicker';

export function FakeTimePicker({ value, onChange, accessibilityLabel }: TimePickerProps): ReactElement {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}
