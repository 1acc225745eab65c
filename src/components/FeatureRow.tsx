import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { spacing, type ToneName } from '../theme';

interface FeatureRowProps {
  icon: IconName;
  tone: ToneName;
  title: string;
  hint: string;
}

export function FeatureRow({ icon, tone, title, hint }: FeatureRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} size={44} />
      <View style={styles.texts}>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
