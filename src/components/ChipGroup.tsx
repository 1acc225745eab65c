import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Chip, type ChipProps } from './Chip';

export type ChipOption<T> = Pick<ChipProps, 'label' | 'icon' | 'dotColor' | 'accessibilityLabel'> & { value: T };

export interface ChoiceProps<T> {
  label: string;
  options: readonly ChipOption<T>[];
  value: T;
  onChange: (value: T) => void;
}

export function ChipRow({ children, isCentered }: { children: ReactNode; isCentered?: boolean }): ReactElement {
  return <View style={[styles.row, isCentered && styles.centered]}>{children}</View>;
}

/** A single choice as wrapping chips. */
export function ChipGroup<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          role="radio"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...chipProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xxs },
  centered: { justifyContent: 'center' },
});
