import type { ReactElement } from 'react';

import type { TimePickerProps } from '../../src/services/timePicker/timePicker';

export function BrowserTimePicker({
  value,
  onChange,
  accessibilityLabel,
  colorScheme,
  textColor,
}: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      className="system-time"
      style={{ colorScheme, color: textColor }}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}
