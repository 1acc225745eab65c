import type { ReactElement, ReactNode } from 'react';
import { Switch, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createStyles, duration, spacing, useTheme } from '../theme';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface FieldRowProps {
  icon?: IconName;
  label: string;
  /** A second line under the label. */
  hint?: string;
  value?: string;
  /** Shows `value` in the secondary colour, for values such as "Off". */
  isValueMuted?: boolean;
  isDestructive?: boolean;
  /** Shown after the label, such as a `PlusBadge`. */
  badge?: ReactNode;
  /** Shown at the end of the row, such as a compact `Button`. */
  trailing?: ReactNode;
  /** Marks a row that opens another screen, or expands among such rows. */
  hasChevron?: boolean;
  hasSeparator?: boolean;
  onPress?: () => void;
  /** Shows `children` under the row. */
  isExpanded?: boolean;
  /** Shown last, whether or not the row is expanded. */
  footnote?: string;
  error?: string;
  children?: ReactNode;
}

function RowContent({
  icon,
  label,
  hint,
  value,
  isValueMuted,
  isDestructive,
  badge,
  trailing,
  hasChevron,
  isExpanded,
}: FieldRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <>
      {icon && <Icon name={icon} size={21} color={isDestructive ? colors.danger : colors.text} />}
      <View style={styles.texts}>
        <View style={styles.line}>
          <View style={styles.labelGroup}>
            <Text color={isDestructive ? 'danger' : 'text'} style={styles.shrink}>
              {label}
            </Text>
            {badge}
          </View>
          {value !== undefined && (
            <Text variant="label" color={isValueMuted ? 'textSecondary' : 'text'} style={styles.shrink}>
              {value}
            </Text>
          )}
        </View>
        {hint !== undefined && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={18} color={colors.outline} />}
    </>
  );
}

/** A labelled value that can open a screen or expand in place. The value wraps under the label when space is short. */
export function FieldRow(props: FieldRowProps): ReactElement {
  const { label, value, hint, hasSeparator = true, onPress, isExpanded, footnote, error, children } = props;
  const styles = useStyles();
  return (
    <View style={hasSeparator && styles.separated}>
      {onPress ? (
        <Pressable
          aria-label={value ? `${label}, ${value}` : label}
          accessibilityHint={hint}
          aria-expanded={isExpanded}
          onPress={onPress}
          pressedScale={1}
          style={styles.row}
        >
          <RowContent {...props} />
        </Pressable>
      ) : (
        <View style={styles.row}>
          <RowContent {...props} />
        </View>
      )}
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(duration.fast)} style={styles.expansion}>
          {children}
        </Animated.View>
      )}
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
      {error !== undefined && (
        <View style={styles.expansion}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

interface SwitchRowProps extends Pick<FieldRowProps, 'icon' | 'label' | 'hint' | 'badge' | 'hasSeparator' | 'error'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={rowProps.label}
      value={isOn}
      onValueChange={onChange}
      trackColor={{ false: colors.outline, true: colors.ring }}
      ios_backgroundColor={colors.outline}
      thumbColor={colors.switchThumb}
    />
  );
  return <FieldRow {...rowProps} trailing={control} />;
}

const useStyles = createStyles((colors) => ({
  separated: { borderBottomWidth: 1, borderBottomColor: colors.separator },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, minHeight: 52, paddingVertical: spacing.md },
  texts: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  labelGroup: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, maxWidth: '100%' },
  shrink: { flexShrink: 1 },
  footnote: { marginTop: -spacing.sm, paddingBottom: spacing.lg },
  expansion: { gap: spacing.md, paddingBottom: spacing.lg },
}));
