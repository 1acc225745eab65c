import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../hooks/useLocalizer';
import { radius, spacing, useTheme, type ToneName } from '../theme';
import { Text } from './Text';

export function Badge({ label, tone = 'brand' }: { label: string; tone?: ToneName }): ReactElement {
  const { background, text } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Text variant="small" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

export function PlusBadge(): ReactElement {
  return <Badge label={useLocalizer().t('common.plus')} />;
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.md, paddingVertical: spacing.xxs, borderRadius: radius.pill },
  label: { fontWeight: '700' },
});
