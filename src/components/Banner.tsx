import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radius, spacing, useTheme, type ToneName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: ToneName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, title, message, tone = 'warning', action }: BannerProps): ReactElement {
  const { background, text: color } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="label" style={{ color }}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" style={{ color }}>
              {message}
            </Text>
          )}
        </View>
        {action && (
          <Pressable onPress={action.onPress} style={styles.action}>
            <Text variant="label" style={[styles.actionLabel, { color }]}>
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={14} color={color} />
          </Pressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    marginBottom: layout.cardGap,
    borderRadius: radius.card,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
  // The texts wrap beside a short action; only a long action moves to a second line.
  texts: { flexGrow: 1, flexBasis: '55%', paddingVertical: spacing.sm },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
    maxWidth: '100%',
  },
  actionLabel: { flexShrink: 1, fontWeight: '700' },
});
