import { useState, type ReactElement } from 'react';

import type { ContractForm } from './useContractEditor';
import { FieldRow } from '../../../components/FieldRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import {
  createNoticePeriod,
  getNoticeCount,
  getNoticeUnit,
  MAX_NOTICE_COUNTS,
  NOTICE_UNITS,
  type NoticePeriod,
  type NoticeUnit,
} from '../../../domain/contract';
import { isDeepEqual } from '../../../domain/difference';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { describeNotice } from '../../../i18n/describeContract';

/** Keeps the chosen unit while it expresses `notice`, so that typing 14 days does not switch to 2 weeks. */
function resolveUnit(notice: NoticePeriod | null, chosenUnit: NoticeUnit | null): NoticeUnit {
  if (!notice) return chosenUnit ?? 'months';
  const isExact = chosenUnit && isDeepEqual(createNoticePeriod(getNoticeCount(notice, chosenUnit), chosenUnit), notice);
  return isExact ? chosenUnit : getNoticeUnit(notice);
}

export function NoticeField({ draft: { notice }, changeDraft, getError, getExpansion }: ContractForm): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [chosenUnit, setChosenUnit] = useState<NoticeUnit | null>(null);
  const unit = resolveUnit(notice, chosenUnit);
  const count = notice ? getNoticeCount(notice, unit) : 0;
  const description = notice ? describeNotice(localizer, notice, unit) : t('contracts.editor.notSet');

  function changeNotice(newCount: number, newUnit: NoticeUnit): void {
    setChosenUnit(newUnit);
    changeDraft({ notice: createNoticePeriod(Math.min(newCount, MAX_NOTICE_COUNTS[newUnit]), newUnit) });
  }

  return (
    <FieldRow
      icon="hourglass-outline"
      label={t('contracts.fields.notice')}
      value={description}
      isValueMuted={!notice}
      hasSeparator={false}
      error={getError('notice')}
      {...getExpansion('notice')}
    >
      <SegmentedControl
        label={t('contracts.editor.noticeUnit')}
        options={NOTICE_UNITS.map((value) => ({ value, label: t(`contracts.units.${value}`) }))}
        value={unit}
        onChange={(newUnit) => (notice ? changeNotice(count, newUnit) : setChosenUnit(newUnit))}
      />
      <Stepper
        label={t('contracts.editor.noticeLength')}
        description={t(`contracts.units.${unit}`)}
        value={count}
        minimum={0}
        maximum={MAX_NOTICE_COUNTS[unit]}
        onChange={(newCount) => changeNotice(newCount, unit)}
      />
      <Text variant="caption" color="textSecondary">
        {t('contracts.editor.noticeHint')}
      </Text>
    </FieldRow>
  );
}
