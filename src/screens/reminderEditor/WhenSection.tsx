import type { ReactElement } from 'react';

import type { EditorPartProps } from './editorFields';
import { LimitOptions } from './LimitOptions';
import { RepeatOptions } from './RepeatOptions';
import { DateField } from '../../components/datePicker/DateField';
import { FieldRow } from '../../components/FieldRow';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import type { LocalDate } from '../../domain/localDate';
import type { ScheduleFields } from '../../domain/reminder';
import {
  ANCHOR_MODES,
  changeFirstDate,
  changeSchedule,
  hasAnchorModeChoice,
  isFixedSchedule,
  listUpcomingDates,
  type Schedule,
} from '../../domain/schedule';
import { useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { capitalizeText, describeLimits, describeRepeat } from '../../i18n/describeSchedule';
import { joinNumberAndWord } from '../../i18n/joinNumberAndWord';
import type { Localizer } from '../../i18n/localizer';

const PREVIEW_DATE_COUNT = 3;

function describePreview(
  { t, formatDate }: Localizer,
  { schedule, nextDue }: ScheduleFields,
  today: LocalDate,
): string | undefined {
  const dates = listUpcomingDates(schedule, nextDue, PREVIEW_DATE_COUNT);
  if (schedule.scheduleType === 'once') return undefined;
  const dateList = dates.map((date) => joinNumberAndWord(formatDate(date, 'dayMonth', today))).join(', ');
  return t(isFixedSchedule(schedule) ? 'editor.previewFixed' : 'editor.previewCompletion', { dates: dateList });
}

export function WhenSection({ draft, preview, errors, isNew, onChange, getExpansion }: EditorPartProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  const { schedule } = draft;
  const isRecurring = schedule.scheduleType !== 'once';
  const limits = describeLimits(localizer, schedule, today);
  const recurringDateLabel = t(isNew ? 'editor.firstDue' : 'editor.nextDue');
  const patchSchedule = (patch: Partial<Schedule>): void =>
    onChange({ schedule: changeSchedule(schedule, patch, today) });

  return (
    <Section title={t('editor.when')}>
      <FieldRow
        icon="repeat-outline"
        label={t('editor.repeat')}
        value={describeRepeat(localizer, schedule)}
        footnote={errors.schedule ? undefined : describePreview(localizer, preview, today)}
        {...getExpansion('repeat')}
      >
        <RepeatOptions schedule={schedule} onChange={patchSchedule} />
      </FieldRow>
      {hasAnchorModeChoice(schedule) && (
        <FieldRow
          icon="git-commit-outline"
          label={t('editor.countFrom')}
          value={t(`editor.anchorModes.${schedule.anchorMode}`)}
          {...getExpansion('anchor')}
        >
          <SegmentedControl
            label={t('editor.countFrom')}
            options={ANCHOR_MODES.map((value) => ({ value, label: t(`editor.anchorModes.${value}`) }))}
            value={schedule.anchorMode}
            onChange={(anchorMode) => patchSchedule({ anchorMode })}
          />
          <Text variant="caption" color="textSecondary">
            {t(`editor.anchorHints.${schedule.anchorMode}`)}
          </Text>
        </FieldRow>
      )}
      <DateField
        label={isRecurring ? recurringDateLabel : t('editor.date')}
        value={preview.nextDue}
        onSelect={(date) => onChange({ schedule: changeFirstDate(schedule, date) })}
        {...getExpansion('date')}
      />
      {isRecurring && (
        <FieldRow
          icon="partly-sunny-outline"
          label={t('editor.limits')}
          value={capitalizeText(limits) || t('editor.allYear')}
          isValueMuted={!limits}
          error={errors.schedule && t(`editor.errors.${errors.schedule}`)}
          {...getExpansion('limits')}
        >
          <LimitOptions schedule={schedule} onChange={patchSchedule} />
        </FieldRow>
      )}
    </Section>
  );
}
