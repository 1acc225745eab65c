import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, layout, spacing } from '../theme';

interface ScrollBodyProps {
  /** Reports whether the content has moved away from its top. */
  onScrolledChange?: (isScrolled: boolean) => void;
  children: ReactNode;
}

/** A scrolling column that keeps the focused field above the keyboard. */
export function ScrollBody({ onScrolledChange, children }: ScrollBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxxl}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => onScrolledChange?.(nativeEvent.contentOffset.y > 0)}
      scrollEventThrottle={16}
      style={styles.scroll}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>{children}</View>;
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingHorizontal: layout.screenMargin },
  footer: { ...CONTENT_COLUMN, gap: spacing.md, paddingHorizontal: layout.screenMargin, paddingTop: spacing.md },
});
