import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../theme';
import { HighlightedText } from './HighlightedText';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

interface CardRowProps extends Omit<PressableProps, 'children'> {
  title: string;
  /** One line of facts. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  searchTerms?: readonly string[];
}

/** A row inside a section card. The whole row is one control, so `leading` and `trailing` hold no buttons. */
export function CardRow({
  title,
  subtitle,
  leading,
  trailing,
  searchTerms,
  style,
  ...pressableProps
}: CardRowProps): ReactElement {
  return (
    <Pressable pressedScale={1} style={[styles.row, style]} {...pressableProps}>
      {leading}
      <View style={styles.texts}>
        <HighlightedText variant="row" numberOfLines={2} text={title} terms={searchTerms} />
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 58,
    paddingHorizontal: layout.screenMargin,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
});
