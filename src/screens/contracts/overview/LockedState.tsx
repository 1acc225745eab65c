import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PlusBadge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { createStyles, layout, radius, spacing } from '../../../theme';

const BENEFITS = [
  { key: 'deadline', icon: 'alarm-outline', tone: 'red' },
  { key: 'document', icon: 'scan-outline', tone: 'blue' },
  { key: 'mail', icon: 'mail-outline', tone: 'green' },
  { key: 'totals', icon: 'pie-chart-outline', tone: 'amber' },
] as const;

export function LockedState({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <PlusBadge />
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.2}>
          {t('contracts.locked.title')}
        </Text>
      </View>
      {BENEFITS.map(({ key, icon, tone }) => (
        <View key={key} style={styles.benefit}>
          <IconTile icon={icon} tone={tone} size={44} />
          <Text style={styles.benefitText}>{t(`contracts.locked.${key}`)}</Text>
        </View>
      ))}
      <Button label={t('contracts.locked.action')} onPress={onUnlock} style={styles.action} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.xl,
    marginBottom: layout.cardGap,
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  heading: { alignItems: 'flex-start', gap: spacing.md, paddingVertical: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  benefitText: { flex: 1 },
  action: { marginTop: spacing.md },
}));
