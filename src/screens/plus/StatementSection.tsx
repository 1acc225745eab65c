import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface StatementSectionProps {
  icon: IconName;
  title: string;
  text: string;
}

/** One topic of the privacy statement or the terms. */
export function StatementSection({ icon, title, text }: StatementSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <IconTile icon={icon} size={32} />
        <Text variant="subheading" role="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingVertical: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  title: { flex: 1 },
});
