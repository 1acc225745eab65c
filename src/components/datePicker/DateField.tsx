import type { ComponentProps, ReactElement } from 'react';

import { useToday } from '../../hooks/useAppState';
import type { Expansion } from '../../hooks/useExpandedField';
import { useLocalizer } from '../../hooks/useLocalizer';
import { FieldRow, type FieldRowProps } from '../FieldRow';
import { DatePickerSheet } from './DatePickerSheet';

type DateFieldProps = Expansion &
  Pick<FieldRowProps, 'icon' | 'label' | 'error' | 'hasSeparator'> &
  Omit<ComponentProps<typeof DatePickerSheet>, 'title' | 'onClose'> & {
    /** Shown while `value` is `null`. */
    placeholder?: string;
  };

/** A row that shows a date and opens the date picker while it is expanded. */
export function DateField(props: DateFieldProps): ReactElement {
  const {
    icon = 'calendar-outline',
    label,
    error,
    hasSeparator,
    isExpanded,
    onPress,
    placeholder,
    ...sheetProps
  } = props;
  const { formatDate } = useLocalizer();
  const today = useToday();
  const { value, clearAction } = sheetProps;
  const valueText = value ? formatDate(value, 'shortWeekdayDayMonth', today) : (placeholder ?? clearAction?.label);
  return (
    <>
      <FieldRow
        icon={icon}
        label={label}
        value={valueText}
        isValueMuted={!value}
        error={error}
        hasSeparator={hasSeparator}
        onPress={onPress}
      />
      {isExpanded && <DatePickerSheet title={label} onClose={onPress} {...sheetProps} />}
    </>
  );
}
