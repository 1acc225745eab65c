import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { joinNumberAndWord } from '../../i18n/joinNumberAndWord';
import { createStyles, radius, spacing, useTheme } from '../../theme';
import { ProgressRing } from '../ProgressRing';
import { Text } from '../Text';

const RING_SIZE = 104;
const RING_STROKE_WIDTH = 9;

/** Below this window width, "30. September" does not fit beside the ring as a heading. */
const MIN_HEADING_WINDOW_WIDTH = 375;

/** The text inside the ring cannot grow with the system text size; the card repeats the date at full size. */
const RING_FONT_SCALE = 1.1;

export function Countdown({ daysLeft }: { daysLeft: number }): ReactElement {
  const { t } = useLocalizer();
  const count = Math.abs(daysLeft);
  return (
    <>
      <Text
        variant={daysLeft === 0 ? 'heading' : 'title'}
        color={daysLeft < 0 ? 'danger' : 'text'}
        maxFontSizeMultiplier={RING_FONT_SCALE}
      >
        {daysLeft === 0 ? t('detail.dueToday') : count}
      </Text>
      {daysLeft !== 0 && (
        <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1}>
          {t(daysLeft > 0 ? 'detail.daysLeft' : 'detail.daysLate', { count })}
        </Text>
      )}
    </>
  );
}

export interface RingCardProps {
  progress: number;
  isAlert?: boolean;
  /** Shown inside the ring: a `Countdown` or an icon. */
  center: ReactNode;
  label: string;
  title: string;
  caption: string;
}

/** The card at the top of a detail screen. */
export function RingCard({ progress, isAlert, center, label, title, caption }: RingCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const titleVariant = useWindowDimensions().width < MIN_HEADING_WINDOW_WIDTH ? 'subheading' : 'heading';
  return (
    <View accessible style={styles.card}>
      <ProgressRing
        progress={progress}
        size={RING_SIZE}
        strokeWidth={RING_STROKE_WIDTH}
        color={isAlert ? colors.danger : colors.ring}
      >
        {center}
      </ProgressRing>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant={titleVariant} maxFontSizeMultiplier={1.2}>
          {joinNumberAndWord(title)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinNumberAndWord(caption)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  texts: { flex: 1, minWidth: 130, gap: spacing.xxs },
}));
