import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppMark } from '../../components/AppMark';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { APP_ICON_NAMES } from '../../domain/appearance';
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
        {feature === 'themes' && (
          <View style={styles.appIcons}>
            {APP_ICON_NAMES.map((name) => (
              <AppMark key={name} name={name} size={24} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

interface FeatureListProps {
  /** Comes first, with its description. */
  leadFeature?: PlusFeature;
  /** Describes the other features too, for when no plans need the space. */
  isDetailed: boolean;
}

export function FeatureList({ leadFeature, isDetailed }: FeatureListProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const hasICloud = useServices().billing.storeId === 'appStore';
  const features = PLUS_FEATURES.filter((feature) => feature !== leadFeature && (hasICloud || feature !== 'cloudSync'));
  return (
    <View style={[styles.list, isDetailed && styles.detailedList]}>
      {leadFeature && <LeadFeature feature={leadFeature} />}
      {features.map((feature) => (
        <View key={feature} style={styles.row}>
          <IconTile icon={FEATURE_ICONS[feature]} size={isDetailed ? 38 : 28} />
          <View style={styles.texts}>
            <Text variant="label" style={!isDetailed && styles.title}>
              {t(`plus.features.${feature}.title`)}
            </Text>
            {isDetailed && (
              <Text variant="caption" color="textSecondary">
                {t(`plus.features.${feature}.description`)}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  list: { gap: spacing.sm, marginVertical: spacing.xl },
  detailedList: { gap: spacing.lg },
  appIcons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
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
