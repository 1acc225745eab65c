import type { ReactElement } from 'react';

import { DeadlinePreview } from './DeadlinePreview';
import { NoticeField } from './NoticeField';
import type { ContractForm } from './useContractEditor';
import { ChipGroup } from '../../../components/ChipGroup';
import { DateField } from '../../../components/datePicker/DateField';
import { FieldRow } from '../../../components/FieldRow';
import { Section } from '../../../components/Section';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { MAX_RENEWAL_MONTHS, MAX_TERM_MONTHS } from '../../../domain/contract';
import { getDraftTerms } from '../../../domain/contract/contractDraft';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { describeMonths } from '../../../i18n/describeContract';

const MONTH_FIELDS = {
  minTermMonths: { icon: 'lock-closed-outline', presets: [1, 6, 12, 24, 36], minimum: 1, maximum: MAX_TERM_MONTHS },
  renewalMonths: { icon: 'repeat-outline', presets: [0, 1, 3, 6, 12], minimum: 0, maximum: MAX_RENEWAL_MONTHS },
} as const;

interface MonthsFieldProps {
  form: ContractForm;
  field: keyof typeof MONTH_FIELDS;
  hint?: string;
}

function MonthsField({ form, field, hint }: MonthsFieldProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { icon, presets, minimum, maximum } = MONTH_FIELDS[field];
  const label = t(`contracts.fields.${field}`);
  const value = form.draft[field];
  const description = value === null ? t('contracts.editor.notSet') : describeMonths(localizer, value);
  const changeValue = (months: number | null): void => form.changeDraft({ [field]: months });
  return (
    <FieldRow
      icon={icon}
      label={label}
      value={description}
      isValueMuted={value === null}
      error={form.getError(field)}
      {...form.getExpansion(field)}
    >
      <ChipGroup
        label={label}
        options={presets.map((months) => ({ value: months, label: describeMonths(localizer, months) }))}
        value={value}
        onChange={changeValue}
      />
      <Stepper
        label={t('contracts.editor.inMonths', { label })}
        description={t('contracts.units.months')}
        value={value ?? 0}
        minimum={minimum}
        maximum={maximum}
        onChange={changeValue}
      />
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </FieldRow>
  );
}

export function TermSection(form: ContractForm): ReactElement {
  const { t } = useLocalizer();
  const { draft, changeDraft, getError, getExpansion } = form;
  return (
    <Section title={t('contracts.editor.term')}>
      <DateField
        label={t('contracts.fields.startDate')}
        placeholder={t('contracts.editor.notSet')}
        value={draft.startDate}
        onSelect={(startDate) => changeDraft({ startDate })}
        error={getError('startDate')}
        {...getExpansion('startDate')}
      />
      <MonthsField form={form} field="minTermMonths" />
      <MonthsField form={form} field="renewalMonths" hint={t('contracts.editor.renewalHint')} />
      <NoticeField {...form} />
      <DeadlinePreview terms={getDraftTerms(draft)} />
    </Section>
  );
}
