import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { ParsedRow, SkippedRow } from '../../domain/csv';
import type { LocalDate } from '../../domain/localDate';
import { useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { describeRepeat } from '../../i18n/describeSchedule';
import type { Localizer } from '../../i18n/localizer';
import { layout, spacing } from '../../theme';

/** A broken cell can hold the rest of the file. */
const MAX_QUOTED_LENGTH = 80;

function shortenText(text: string): string {
  const line = text.slice(0, MAX_QUOTED_LENGTH).replace(/\s+/g, ' ');
  return text.length > MAX_QUOTED_LENGTH ? `${line}…` : line;
}

function describeSkippedRow({ t }: Localizer, row: SkippedRow): { title: string; detail: string } {
  const { rowNumber, cause, column = '', value = '' } = row;
  const isEmptyCell = cause === 'invalidValue' && value === '';
  return {
    title: t(row.title ? 'csv.rowWithTitle' : 'csv.row', { rowNumber, title: shortenText(row.title) }),
    detail: t(isEmptyCell ? 'csv.emptyCell' : `csv.causes.${cause}`, { column, value: shortenText(value) }),
  };
}

function describeParsedRow(localizer: Localizer, row: ParsedRow, today: LocalDate): { title: string; detail: string } {
  const { t, formatDate } = localizer;
  const facts = [
    row.state === 'active' ? formatDate(row.nextDue, 'dayMonth', today) : t(`csv.states.${row.state}`),
    row.kind === 'birthday' ? t('csv.birthday') : describeRepeat(localizer, row),
    shortenText(row.list),
  ];
  return { title: row.title, detail: facts.filter(Boolean).join(' · ') };
}

export function ReportRow({ row }: { row: ParsedRow | SkippedRow }): ReactElement {
  const localizer = useLocalizer();
  const today = useToday();
  const { title, detail } =
    'cause' in row ? describeSkippedRow(localizer, row) : describeParsedRow(localizer, row, today);
  return (
    <View accessible style={styles.row}>
      <Text variant="row" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 1, paddingHorizontal: layout.screenMargin, paddingVertical: spacing.md + spacing.xxs },
});
