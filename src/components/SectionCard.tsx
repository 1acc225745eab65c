import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, layout, radius, spacing, useTheme, type ToneName } from '../theme';
import { Text } from './Text';

interface SectionStripProps {
  title: string;
  tone: ToneName;
  count?: number;
}

/** The tinted top of a section card. */
export function SectionStrip({ title, tone, count }: SectionStripProps): ReactElement {
  const styles = useStyles();
  const { background, text: color } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.strip, { backgroundColor: background }]}>
      <Text variant="subheading" role="heading" style={[styles.title, { color }]}>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="label" style={{ color }}>
          {count}
        </Text>
      )}
    </View>
  );
}

/** A section card with a few fixed rows. `SectionCardList` is for rows that come from data. */
export function SectionCard({ children, ...stripProps }: SectionStripProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <SectionStrip {...stripProps} />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 40,
    paddingHorizontal: layout.screenMargin,
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  title: { flex: 1 },
  body: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
