import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckMark } from '../../components/Checkbox';
import { Icon, type IconName } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { SectionCard } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../hooks/useLocalizer';
import { createStyles, layout, radius, spacing, useTheme } from '../../theme';

/** The preview is a picture, and must leave room for the choices under it. */
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };

interface SampleRowProps {
  sample: 'filter' | 'plants';
  icon: IconName;
  progress: number;
  isChecked: boolean;
}

function SampleRow({ sample, icon, progress, isChecked }: SampleRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocalizer();
  return (
    <View style={styles.row}>
      <CheckMark isChecked={isChecked} />
      <View style={styles.texts}>
        <Text variant="row" {...TEXT_PROPS}>
          {t(`appearance.samples.${sample}.title`)}
        </Text>
        <Text variant="caption" color="textSecondary" {...TEXT_PROPS}>
          {t(`appearance.samples.${sample}.facts`)}
        </Text>
      </View>
      <ProgressRing progress={progress} size={38} strokeWidth={3}>
        <Icon name={icon} size={18} color={colors.textSecondary} />
      </ProgressRing>
    </View>
  );
}

/** A small Home screen in the theme of the nearest `ThemeProvider`. */
export function ThemePreview(): ReactElement {
  const styles = useStyles();
  const { colors, colorTheme } = useTheme();
  const { t } = useLocalizer();
  const name = t(`appearance.names.${colorTheme}`);
  return (
    <View accessible role="img" aria-label={t('appearance.preview', { name })} style={styles.page}>
      <View style={styles.header}>
        <Text variant="heading" color="title" style={styles.texts} {...TEXT_PROPS}>
          {name}
        </Text>
        <View style={styles.addButton}>
          <Icon name="add" size={22} color={colors.buttonIcon} />
        </View>
      </View>
      <SectionCard title={t('appearance.samples.section')} tone="today" count={2}>
        <SampleRow sample="plants" icon="leaf-outline" progress={0.3} isChecked />
        <SampleRow sample="filter" icon="water-outline" progress={0.8} isChecked={false} />
      </SectionCard>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: {
    gap: spacing.md,
    padding: layout.cardInset,
    borderWidth: 1,
    borderRadius: radius.card + layout.cardInset,
    borderColor: colors.separator,
    backgroundColor: colors.page,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: layout.screenMargin, paddingRight: spacing.xs },
  addButton: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.button,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: layout.screenMargin,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
}));
