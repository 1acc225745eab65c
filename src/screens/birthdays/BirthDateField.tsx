import { useRef, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { describeCountdown } from './describeBirthday';
import { FieldError } from '../../components/FieldError';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { computeNextBirthday, parseBirthDate, type BirthDateError, type BirthDateInput } from '../../domain/birthday';
import { countDaysBetween, type LocalDate } from '../../domain/localDate';
import { useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { Localizer } from '../../i18n/localizer';
import { spacing } from '../../theme';

const MAX_DAY = 31;
const MAX_MONTH = 12;

interface BirthDateFieldProps {
  value: BirthDateInput;
  error: BirthDateError | undefined;
  onChange: (value: BirthDateInput) => void;
}

/** No further digit can follow `digits` without exceeding `maximum`. */
function isNumberComplete(digits: string, maximum: number): boolean {
  return digits.length === 2 || Number(digits) * 10 > maximum;
}

/** Restates a valid date in words, which makes a swapped day and month obvious. */
function describeInput(localizer: Localizer, input: BirthDateInput, today: LocalDate): string | null {
  const result = parseBirthDate(input, today);
  if (result.status === 'invalid') return null;
  const { birthDate, yearKnown } = result.value;
  const { date: nextDate, age } = computeNextBirthday({ birthDate, yearKnown, today });
  const date = localizer.formatDate(birthDate, yearKnown ? 'dayMonthYear' : 'dayMonth');
  const when = describeCountdown(localizer, countDaysBetween(today, nextDate));
  return age === null
    ? localizer.t('birthdays.editor.preview', { date, when })
    : localizer.t('birthdays.editor.previewWithAge', { date, when, age });
}

/** Three number fields. The focus moves on as soon as the day or the month is complete. */
export function BirthDateField({ value, error, onChange }: BirthDateFieldProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  const monthInputRef = useRef<TextInput>(null);
  const yearInputRef = useRef<TextInput>(null);
  const preview = describeInput(localizer, value, today);

  function changePart(part: keyof BirthDateInput, text: string): void {
    const digits = text.replace(/\D/g, '');
    onChange({ ...value, [part]: digits });
    if (part === 'day' && isNumberComplete(digits, MAX_DAY)) monthInputRef.current?.focus();
    if (part === 'month' && isNumberComplete(digits, MAX_MONTH)) yearInputRef.current?.focus();
  }

  const getInputProps = (part: keyof BirthDateInput): ComponentProps<typeof TextField> => ({
    label: t(`birthdays.editor.${part}`),
    placeholder: t(`birthdays.editor.${part}Placeholder`),
    value: value[part],
    maxLength: part === 'year' ? 4 : 2,
    inputMode: 'numeric',
    selectTextOnFocus: value[part] !== '',
  });

  return (
    <Section title={t('birthdays.editor.birthDate')}>
      <View style={styles.inputs}>
        <View style={styles.shortInput}>
          <TextField {...getInputProps('day')} onChangeText={(text) => changePart('day', text)} />
        </View>
        <View style={styles.shortInput}>
          <TextField
            {...getInputProps('month')}
            onChangeText={(text) => changePart('month', text)}
            ref={monthInputRef}
          />
        </View>
        <View style={styles.longInput}>
          <TextField {...getInputProps('year')} onChangeText={(text) => changePart('year', text)} ref={yearInputRef} />
        </View>
      </View>
      {error ? (
        <FieldError message={t(`birthdays.editor.errors.${error}`)} />
      ) : (
        <Text variant={preview ? 'label' : 'caption'} color={preview ? 'text' : 'textSecondary'} aria-live="polite">
          {preview ?? t('birthdays.editor.dateHint')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', gap: spacing.md, marginTop: -spacing.lg, marginBottom: spacing.md },
  shortInput: { flex: 2 },
  longInput: { flex: 3 },
});
