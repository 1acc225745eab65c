import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CheckMark } from '../../../components/Checkbox';
import { Pressable } from '../../../components/Pressable';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import {
  listMissingFields,
  type ExtractedField,
  type ExtractedFields,
} from '../../../domain/contract/extraction/extractContractFields';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { describeMonths, describeNotice, formatMoney } from '../../../i18n/describeContract';
import type { Localizer } from '../../../i18n/localizer';
import { createStyles, spacing } from '../../../theme';

export interface ReviewSheetProps {
  fields: ExtractedFields;
  onApply: (fields: ExtractedFields, confirmedFields: readonly ExtractedField[]) => void;
  onClose: () => void;
}

/** The fields of one row are confirmed together; the first one names the row. */
interface ReviewRow {
  fields: [ExtractedField, ...ExtractedField[]];
  value: string;
}

function describeCost(localizer: Localizer, cost: string, { costPeriod, currency }: ExtractedFields): string {
  const amount = formatMoney(localizer, cost, currency?.value);
  return costPeriod ? localizer.t(`contracts.costPer.${costPeriod.value}`, { amount }) : amount;
}

function listReviewRows(localizer: Localizer, fields: ExtractedFields): ReviewRow[] {
  const { provider, customerNumber, startDate, minTermMonths, renewalMonths, notice, cost } = fields;
  const rows: (ReviewRow | undefined)[] = [
    provider && { fields: ['provider'], value: provider.value },
    customerNumber && { fields: ['customerNumber'], value: customerNumber.value },
    startDate && { fields: ['startDate'], value: localizer.formatDate(startDate.value, 'dayMonthYear') },
    minTermMonths && { fields: ['minTermMonths'], value: describeMonths(localizer, minTermMonths.value) },
    renewalMonths && { fields: ['renewalMonths'], value: describeMonths(localizer, renewalMonths.value) },
    notice && { fields: ['notice'], value: describeNotice(localizer, notice.value) },
    cost && { fields: ['cost', 'costPeriod', 'currency'], value: describeCost(localizer, cost.value, fields) },
  ];
  return rows.filter((row) => row !== undefined);
}

interface ValueRowProps {
  label: string;
  value: string;
  sources: readonly string[];
  isChecked: boolean;
  onPress: () => void;
}

function ValueRow({ label, value, sources, isChecked, onPress }: ValueRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <Pressable role="checkbox" aria-checked={isChecked} onPress={onPress} pressedScale={1} style={styles.row}>
      <CheckMark isChecked={isChecked} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text>{label}</Text>
          <Text variant="label" style={styles.value}>
            {value}
          </Text>
        </View>
        {sources.map((text) => (
          <Text key={text} variant="caption" color="textSecondary">
            {t('contracts.document.quote', { text })}
          </Text>
        ))}
      </View>
    </Pressable>
  );
}

/** Shows each extracted value with its source line. Nothing is ticked at first, so each value needs a decision. */
export function ReviewSheet({ fields, onApply, onClose }: ReviewSheetProps): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t } = localizer;
  const [checkedNames, setCheckedNames] = useState<readonly ExtractedField[]>([]);
  const rows = listReviewRows(localizer, fields);
  const missingLabels = listMissingFields(fields).map((field) => t(`contracts.fields.${field}`));
  const count = checkedNames.length;

  function toggleRow(name: ExtractedField): void {
    setCheckedNames((names) => (names.includes(name) ? names.filter((other) => other !== name) : [...names, name]));
  }

  function applyCheckedRows(): void {
    const checkedRows = rows.filter((row) => checkedNames.includes(row.fields[0]));
    onApply(
      fields,
      checkedRows.flatMap((row) => row.fields),
    );
    onClose();
  }

  return (
    <Sheet title={t('contracts.document.reviewTitle')} onClose={onClose}>
      <Text variant="caption" color="textSecondary">
        {t('contracts.document.reviewHint')}
      </Text>
      <View style={styles.rows}>
        {rows.map(({ fields: rowFields, fields: [name], value }) => (
          <ValueRow
            key={name}
            label={t(`contracts.fields.${name}`)}
            value={value}
            sources={[...new Set(rowFields.flatMap((field) => fields[field]?.source ?? []))]}
            isChecked={checkedNames.includes(name)}
            onPress={() => toggleRow(name)}
          />
        ))}
      </View>
      {missingLabels.length > 0 && (
        <Banner
          icon="help-circle-outline"
          title={t('contracts.document.notFoundList')}
          message={missingLabels.join(', ')}
        />
      )}
      <Button
        label={count > 0 ? t('contracts.document.apply', { count }) : t('contracts.document.applyNone')}
        disabled={count === 0}
        onPress={applyCheckedRows}
      />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  rows: { marginTop: spacing.xs, marginBottom: spacing.xl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  texts: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  value: { flexShrink: 1 },
}));
