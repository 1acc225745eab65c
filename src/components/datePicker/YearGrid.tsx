import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '../../theme';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

export const YEARS_PER_PAGE = 24;

interface YearGridProps {
  /** The grid shows the page of years that contains this one. */
  year: number;
  onSelect: (year: number) => void;
}

export function YearGrid({ year, onSelect }: YearGridProps): ReactElement {
  const styles = useStyles();
  const years = Array.from({ length: YEARS_PER_PAGE }, (_, index) => year - YEARS_PER_PAGE / 2 + index);
  return (
    <View style={styles.grid}>
      {years.map((option) => (
        <Pressable
          key={option}
          aria-selected={option === year}
          onPress={() => onSelect(option)}
          style={[styles.year, option === year && styles.selected]}
        >
          <Text variant="row" color={option === year ? 'onButton' : 'text'} maxFontSizeMultiplier={1.3}>
            {option}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  year: { width: '25%', minHeight: 48, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  selected: { backgroundColor: colors.button },
}));
