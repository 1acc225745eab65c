import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContractForm } from './useContractEditor';
import { ChipGroup } from '../../../components/ChipGroup';
import { FieldError } from '../../../components/FieldError';
import { FieldRow } from '../../../components/FieldRow';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TextField } from '../../../components/TextField';
import { computeAnnualCost, COST_PERIODS, isCurrencyCode, parseAmount } from '../../../domain/contract';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { formatMoney } from '../../../i18n/describeContract';
import { spacing } from '../../../theme';

const COMMON_CURRENCIES = ['EUR', 'CHF', 'GBP', 'USD'];

function CurrencyField({ draft, missingFields, changeDraft, getError, getExpansion }: ContractForm): ReactElement {
  const { t } = useLocalizer();
  return (
    <FieldRow
      icon="cash-outline"
      label={t('contracts.fields.currency')}
      value={draft.currency}
      footnote={missingFields.includes('currency') ? t('contracts.document.notFound') : undefined}
      error={getError('currency')}
      {...getExpansion('currency')}
    >
      <ChipGroup
        label={t('contracts.fields.currency')}
        options={COMMON_CURRENCIES.map((value) => ({ value, label: value }))}
        value={draft.currency}
        onChange={(currency) => changeDraft({ currency })}
      />
      <TextField
        label={t('contracts.editor.currencyCode')}
        hint={t('contracts.editor.currencyHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={3}
        selectTextOnFocus
        value={draft.currency}
        onChangeText={(text) => changeDraft({ currency: text.toUpperCase() })}
      />
    </FieldRow>
  );
}

export function CostSection(form: ContractForm): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { draft, changeDraft, getError } = form;
  const { costPeriod, currency } = draft;
  const periodError = getError('costPeriod');

  function describeAnnualCost(): string | undefined {
    const result = parseAmount(draft.cost);
    if (result.status !== 'valid' || !costPeriod || !isCurrencyCode(currency)) return undefined;
    const annualCost = computeAnnualCost({ cost: result.amount, costPeriod });
    return t('contracts.costPer.year', { amount: formatMoney(localizer, annualCost, currency) });
  }

  return (
    <Section title={t('contracts.fields.cost')}>
      <View style={styles.price}>
        <TextField
          label={t('contracts.editor.amount')}
          inputMode="decimal"
          placeholder={formatMoney(localizer, '0')}
          value={draft.cost}
          onChangeText={(cost) => changeDraft({ cost })}
          hint={describeAnnualCost()}
          error={getError('cost')}
        />
        <SegmentedControl
          label={t('contracts.fields.costPeriod')}
          options={COST_PERIODS.map((value) => ({ value, label: t(`contracts.periods.${value}`) }))}
          value={costPeriod}
          onChange={(value) => changeDraft({ costPeriod: value })}
        />
        {periodError !== undefined && <FieldError message={periodError} />}
      </View>
      <CurrencyField {...form} />
    </Section>
  );
}

const styles = StyleSheet.create({
  price: { gap: spacing.md, marginTop: -spacing.md, marginBottom: spacing.xs },
});
