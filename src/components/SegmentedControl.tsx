import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, layout, radius, spacing } from '../theme';
import type { ChoiceProps } from './ChipGroup';
import { Pressable } from './Pressable';
import { Text } from './Text';

/** A single choice among a few short options. The segments wrap when they do not fit. */
export function SegmentedControl<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'onButton' : 'text'} style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control + 2, backgroundColor: colors.inset },
  target: { flexGrow: 1, maxWidth: '100%', minWidth: layout.touchTarget, minHeight: layout.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control - 1,
  },
  selected: { backgroundColor: colors.button },
  label: { textAlign: 'center' },
}));
