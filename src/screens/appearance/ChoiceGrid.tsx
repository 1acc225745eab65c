import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import type { AppIconName } from '../../domain/appearance';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { createStyles, LIMITED_FONT_SCALE, spacing } from '../../theme';

const RING_WIDTH = 2;
const RING_GAP = 2;

interface ChoiceGridProps<Name> {
  label: string;
  names: readonly Name[];
  selectedName: Name | null;
  /** Fewer are shown when large text widens the names. */
  columnCount: number;
  /** The corner radius of what `renderArt` draws, which the selection ring follows. */
  artRadius: number;
  renderArt: (name: Name) => ReactNode;
  getAccessibilityLabel: (displayName: string) => string;
  onSelect: (name: Name) => void;
}

/** A single choice among themes or icons, each shown as a picture over its name. */
export function ChoiceGrid<Name extends AppIconName>(props: ChoiceGridProps<Name>): ReactElement {
  const { label, names, selectedName, columnCount, artRadius, renderArt, getAccessibilityLabel, onSelect } = props;
  const styles = useStyles();
  const { t } = useLocalizer();
  const { haptics } = useServices();
  const getDisplayName = (name: AppIconName): string => t(`appearance.names.${name}`);

  function handlePress(name: Name): void {
    if (name === selectedName) return;
    haptics.playSelection();
    onSelect(name);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {names.map((name) => {
        const isSelected = name === selectedName;
        return (
          <Pressable
            key={name}
            role="radio"
            aria-checked={isSelected}
            aria-label={getAccessibilityLabel(getDisplayName(name))}
            onPress={() => handlePress(name)}
            pressedScale={0.92}
            // Rounded down, so that a row never exceeds 100 % and wraps early.
            style={[styles.choice, { minWidth: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
            <View
              style={[
                styles.ring,
                { borderRadius: artRadius + RING_WIDTH + RING_GAP },
                isSelected && styles.selectedRing,
              ]}
            >
              {renderArt(name)}
            </View>
            <Text
              variant="caption"
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              style={isSelected && styles.selectedName}
            >
              {getDisplayName(name)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg, marginTop: spacing.xs },
  choice: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs },
  ring: { padding: RING_GAP, borderWidth: RING_WIDTH, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.text },
  selectedName: { fontWeight: '600' },
}));
