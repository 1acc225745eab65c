import type { ReactElement } from 'react';

import { ChipGroup } from '../../components/ChipGroup';
import { SwitchRow } from '../../components/FieldRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stepper } from '../../components/Stepper';
import { isWeekdaySchedule, MAX_INTERVAL, NTH_VALUES, SCHEDULE_TYPES, type Schedule } from '../../domain/schedule';
import { useLocalizer } from '../../hooks/useLocalizer';
import { getWeekdayName, listWeekdays } from '../../i18n/describeDate';
import { describeRepeat, getNthName } from '../../i18n/describeSchedule';

export interface ScheduleOptionsProps {
  schedule: Schedule;
  onChange: (patch: Partial<Schedule>) => void;
}

function WeekdayOptions({ schedule, onChange }: ScheduleOptionsProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const nthOptions = NTH_VALUES.map((nth) => ({ value: nth, label: t(`editor.nth.${getNthName(nth)}`) }));
  const weekdayOptions = listWeekdays(localizer).map((weekday) => ({
    value: weekday,
    label: getWeekdayName(localizer, weekday, 'shortWeekday'),
    accessibilityLabel: getWeekdayName(localizer, weekday),
  }));
  return (
    <>
      {schedule.scheduleType === 'nthWeekdayOfMonth' && (
        <SegmentedControl
          label={t('editor.weekOfMonth')}
          options={nthOptions}
          value={schedule.nth}
          onChange={(nth) => onChange({ nth })}
        />
      )}
      <SegmentedControl
        label={t('editor.weekday')}
        options={weekdayOptions}
        value={schedule.weekday}
        onChange={(weekday) => onChange({ weekday })}
      />
    </>
  );
}

export function RepeatOptions({ schedule, onChange }: ScheduleOptionsProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { scheduleType, interval, anchorMode } = schedule;
  const typeOptions = SCHEDULE_TYPES.map((value) => ({ value, label: t(`editor.types.${value}`) }));
  const intervalType = scheduleType === 'nthWeekdayOfMonth' ? 'everyNMonths' : scheduleType;
  const hasInterval = scheduleType !== 'once' && scheduleType !== 'everyOtherWeekday';
  return (
    <>
      <ChipGroup
        label={t('editor.repeat')}
        options={typeOptions}
        value={scheduleType}
        onChange={(value) => onChange({ scheduleType: value })}
      />
      {isWeekdaySchedule(schedule) && <WeekdayOptions schedule={schedule} onChange={onChange} />}
      {hasInterval && (
        <Stepper
          label={t('editor.interval')}
          description={describeRepeat(localizer, { scheduleType: intervalType, interval, anchorMode })}
          value={interval}
          minimum={1}
          maximum={MAX_INTERVAL}
          onChange={(value) => onChange({ interval: value })}
        />
      )}
      {scheduleType === 'everyNMonths' && (
        <SwitchRow
          label={t('editor.lastDayOfMonth')}
          hasSeparator={false}
          isOn={schedule.isLastDayOfMonth === true}
          onChange={(isLastDayOfMonth) => onChange({ isLastDayOfMonth })}
        />
      )}
    </>
  );
}
