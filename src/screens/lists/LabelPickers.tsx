import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Section } from '../../components/Section';
import { CATEGORY_ICONS, type CategoryIcon } from '../../domain/category';
import { LABEL_COLORS, type LabelColor } from '../../domain/list';
import { useLocalizer } from '../../hooks/useLocalizer';
import { createStyles, radius, spacing, useTheme } from '../../theme';

const SWATCH_SIZE = 42;

interface PickerProps<T> {
  value: T;
  onChange: (value: T) => void;
}

function SwatchGrid({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {children}
      </View>
    </Section>
  );
}

interface SwatchProps {
  label: string;
  backgroundColor: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Swatch({ label, backgroundColor, isSelected, onPress, children }: SwatchProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      pressedScale={0.88}
      style={styles.cell}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <View style={[styles.swatch, { backgroundColor }]}>{children}</View>
      </View>
    </Pressable>
  );
}

export function ColorPicker({ value, onChange }: PickerProps<LabelColor>): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  return (
    <SwatchGrid title={t('lists.color')}>
      {LABEL_COLORS.map((color) => (
        <Swatch
          key={color}
          label={t(`lists.colors.${color}`)}
          backgroundColor={colors.labels[color]}
          isSelected={color === value}
          onPress={() => onChange(color)}
        >
          {color === value && <Icon name="checkmark-sharp" color={colors.canvas} />}
        </Swatch>
      ))}
    </SwatchGrid>
  );
}

export function IconPicker({
  value,
  color,
  onChange,
}: PickerProps<CategoryIcon> & { color: LabelColor }): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  return (
    <SwatchGrid title={t('lists.icon')}>
      {CATEGORY_ICONS.map((icon) => {
        const tone = icon === value ? colors.tones[color] : { background: colors.inset, text: colors.text };
        return (
          <Swatch
            key={icon}
            label={t(`lists.icons.${icon}`)}
            backgroundColor={tone.background}
            isSelected={icon === value}
            onPress={() => onChange(icon)}
          >
            <Icon name={`${icon}-outline`} color={tone.text} />
          </Swatch>
        );
      })}
    </SwatchGrid>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.xs },
  cell: { width: '20%', alignItems: 'center', paddingVertical: spacing.xxs },
  frame: { padding: 3, borderWidth: 2, borderRadius: radius.pill, borderColor: colors.canvas },
  selectedFrame: { borderColor: colors.text },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
