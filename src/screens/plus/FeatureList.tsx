import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { PLUS_FEATURES, type PlusFeature } from '../../domain/plus';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { createStyles, radius, spacing, useTheme } from '../../theme';

const FEATURE_ICONS: Record<PlusFeature, IconName> = {
  attachments: 'attach-outline',
  sharing: 'people-outline',
  nagging: 'notifications-outline',
  contracts: 'document-text-outline',
  cloudSync: 'cloud-outline',
  voice: 'mic-outline',
  themes: 'color-palette-outline',
};

function LeadFeature({ feature }: { feature: PlusFeature }): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <View style={styles.lead}>
      <Icon name={FEATURE_ICONS[feature]} size={28} color={useTheme().colors.tones.brand.text} />
      <View style={styles.texts}>
        <Text variant="subheading" role="heading">
          {t(`plus.features.${feature}.title`)}
        </Text>
        <Text variant="caption">{t(`plus.features.${feature}.description`)}</Text>
      </View>
    </View>
  );
}

/** `leadFeature` comes first, with its description. */
export function FeatureList({ leadFeature }: { leadFeature?: PlusFeature }): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const hasICloud = useServices().billing.storeId === 'appStore';
  const features = PLUS_FEATURES.filter((feature) => feature !== leadFeature && (hasICloud || feature !== 'cloudSync'));
  return (
    <View style={styles.list}>
      {leadFeature && <LeadFeature feature={leadFeature} />}
      {features.map((feature) => (
        <View key={feature} style={styles.row}>
          <IconTile icon={FEATURE_ICONS[feature]} size={28} />
          <Text variant="label" style={[styles.texts, styles.title]}>
            {t(`plus.features.${feature}.title`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  list: { gap: spacing.sm, marginVertical: spacing.xl },
  lead: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    marginBottom: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.tones.brand.background,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.lg },
  texts: { flex: 1 },
  title: { fontWeight: '500' },
}));
