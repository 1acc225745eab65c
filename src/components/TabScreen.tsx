import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, createStyles, layout, spacing } from '../theme';
import { Text } from './Text';

interface TabScreenProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the title line. */
  actions?: ReactNode;
  /** Usually a `SectionCardList`. */
  children: ReactNode;
}

export function TabScreen({ title, subtitle, actions, children }: TabScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.md }]}>
      <View style={styles.column}>
        <View style={styles.header}>
          <View style={styles.titleLine}>
            <Text
              variant="largeTitle"
              color="title"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.title}
            >
              {title}
            </Text>
            {actions}
          </View>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.subtitle}>
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { ...CONTENT_COLUMN, flex: 1 },
  header: { paddingLeft: spacing.xxl, paddingRight: layout.cardInset, paddingBottom: spacing.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', minHeight: layout.touchTarget },
  title: { flex: 1 },
  subtitle: { fontWeight: '500' },
}));
