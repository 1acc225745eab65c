import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { layout, LIMITED_FONT_SCALE, radius, spacing, useTheme, type ToneName } from '../theme';

interface StatusCardProps {
  icon: IconName;
  tone: ToneName;
  title: string;
  subtitle?: string;
  message?: string;
  /** Shown at the end of the title line. */
  trailing?: ReactNode;
  /** Buttons under the text. */
  children?: ReactNode;
}

export function StatusCard({
  icon,
  tone,
  title,
  subtitle,
  message,
  trailing,
  children,
}: StatusCardProps): ReactElement {
  const { colors } = useTheme();
  const { background, text: color } = colors.tones[tone];
  return (
    <View style={[styles.card, { backgroundColor: background }]}>
      <View style={styles.header}>
        <View style={[styles.icon, { backgroundColor: colors.canvas }]}>
          <Icon name={icon} size={24} color={color} />
        </View>
        <View style={styles.texts}>
          <Text
            variant="subheading"
            role="heading"
            aria-live="polite"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={{ color }}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" style={{ color }}>
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {Boolean(message) && <Text style={[styles.message, { color }]}>{message}</Text>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl, marginBottom: layout.cardGap, borderRadius: radius.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  icon: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  texts: { flex: 1, gap: spacing.xxs },
  message: { fontSize: 15, lineHeight: 21 },
});
