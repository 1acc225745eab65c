import type { ReactElement } from 'react';

import { MAX_LEAD_DAYS } from '../../domain/reminder';
import type { Expansion } from '../../hooks/useExpandedField';
import { useLocalizer } from '../../hooks/useLocalizer';
import { FieldRow } from '../FieldRow';
import type { IconName } from '../Icon';
import { SegmentedControl } from '../SegmentedControl';
import { Stepper } from '../Stepper';

const PRESET_DAYS = [0, 1, 2, 7, 14];

interface LeadDaysFieldProps extends Expansion {
  icon?: IconName;
  label: string;
  /** 0 is shown as "Off". */
  value: number;
  onChange: (value: number) => void;
}

export function LeadDaysField({
  icon = 'notifications-outline',
  label,
  value,
  onChange,
  ...expansion
}: LeadDaysFieldProps): ReactElement {
  const { t } = useLocalizer();
  const description = value === 0 ? t('common.off') : t('dates.daysBefore', { count: value });
  const options = PRESET_DAYS.map((count) => ({
    value: count,
    label: count === 0 ? t('common.off') : t('dates.days', { count }),
  }));
  return (
    <FieldRow icon={icon} label={label} value={description} isValueMuted={value === 0} {...expansion}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
      <Stepper
        label={label}
        description={t('editor.daysBefore')}
        value={value}
        minimum={0}
        maximum={MAX_LEAD_DAYS}
        onChange={onChange}
      />
    </FieldRow>
  );
}
