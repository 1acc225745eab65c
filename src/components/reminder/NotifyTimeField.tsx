import type { ReactElement } from 'react';

import type { LocalTime } from '../../domain/localDate';
import type { Expansion } from '../../hooks/useExpandedField';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import { FieldRow } from '../FieldRow';

interface NotifyTimeFieldProps extends Expansion {
  value: LocalTime;
  onChange: (value: LocalTime) => void;
}

export function NotifyTimeField({ value, onChange, isExpanded, onPress }: NotifyTimeFieldProps): ReactElement {
  const { TimePicker } = useServices();
  const { t, formatTime, deviceLocale } = useLocalizer();
  const { colors, colorScheme } = useTheme();
  return (
    <FieldRow
      icon="time-outline"
      label={t('editor.time')}
      value={formatTime(value)}
      isExpanded={isExpanded}
      onPress={onPress}
    >
      <TimePicker
        value={value}
        onChange={onChange}
        onClose={onPress}
        accessibilityLabel={t('editor.time')}
        uses24HourClock={deviceLocale.uses24HourClock}
        colorScheme={colorScheme}
        textColor={colors.text}
        accentColor={colors.ring}
      />
    </FieldRow>
  );
}
