import type { ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppMark } from '../../components/AppMark';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { ColorTheme } from '../../domain/settings';
import { useLocalizer } from '../../hooks/useLocalizer';
import { createStyles, duration, LIMITED_FONT_SCALE, radius, spacing } from '../../theme';

interface MatchingIconOfferProps {
  colorTheme: ColorTheme;
  onAccept: () => void;
}

export function MatchingIconOffer({ colorTheme, onAccept }: MatchingIconOfferProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const name = t(`appearance.names.${colorTheme}`);
  return (
    <Animated.View entering={FadeIn.duration(duration.normal)} style={styles.offer}>
      <AppMark name={colorTheme} size={44} />
      <Text variant="label" maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={styles.question}>
        {t('appearance.matchingIcon.question')}
      </Text>
      <Button
        isCompact
        label={t('appearance.matchingIcon.accept')}
        accessibilityLabel={t('appearance.matchingIcon.acceptLabel', { name })}
        onPress={onAccept}
      />
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.tones.brand.background,
  },
  question: { flex: 1 },
}));
