import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '../hooks/useLocalizer';
import { createStyles, layout, radius, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput } from './TextInput';

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  /** The visible text, such as "Every 3 months". */
  description: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

/** An integer that can be stepped or typed. A typed value outside the range is clamped to it. */
export function Stepper({ label, description, value, minimum, maximum, onChange }: StepperProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const [isEmpty, setIsEmpty] = useState(false);

  function changeValue(newValue: number): void {
    setIsEmpty(false);
    onChange(Math.min(maximum, Math.max(minimum, newValue)));
  }

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    if (digits) changeValue(Number(digits));
    else setIsEmpty(true);
  }

  return (
    <View style={styles.row}>
      <Text style={styles.description}>{description}</Text>
      <View style={styles.control}>
        <IconButton
          icon="remove"
          size={20}
          label={t('common.decrease', { label })}
          disabled={value <= minimum}
          onPress={() => changeValue(value - 1)}
        />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          value={isEmpty ? '' : String(value)}
          onChangeText={handleChangeText}
          onBlur={() => setIsEmpty(false)}
          style={styles.input}
        />
        <IconButton
          icon="add"
          size={20}
          label={t('common.increase', { label })}
          disabled={value >= maximum}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  description: { flex: 1 },
  control: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control, backgroundColor: colors.inset },
  input: { width: 50, minHeight: layout.touchTarget, fontWeight: '700', textAlign: 'center' },
}));
