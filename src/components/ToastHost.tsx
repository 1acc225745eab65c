import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '../hooks/useLocalizer';
import { ReserveBarHeightProvider, ShowToastProvider, type Toast } from '../hooks/useToast';
import {
  CONTENT_COLUMN,
  createStyles,
  duration,
  layout,
  LIMITED_FONT_SCALE,
  radius,
  spacing,
  useTheme,
} from '../theme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { joinNumberAndWord } from '../i18n/joinNumberAndWord';

const TOAST_DURATION_MS = 6_000;

function ToastBar({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocalizer();

  function handleUndo(): void {
    onDismiss();
    toast.onUndo?.();
  }

  return (
    <Animated.View entering={FadeInDown.duration(duration.normal)} style={styles.bar}>
      <Icon
        name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
        color={toast.isError ? colors.onInverse : colors.inverseAccent}
      />
      <Text
        role="alert"
        variant="label"
        color="onInverse"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.message}
      >
        {joinNumberAndWord(toast.message)}
      </Text>
      {toast.onUndo && (
        <Pressable onPress={handleUndo} style={styles.undo}>
          <Text variant="label" color="onInverse" maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={styles.undoLabel}>
            {t('common.undo')}
          </Text>
        </Pressable>
      )}
    </Animated.View>
  );
}

/** Provides `useShowToast` and draws the newest toast over `children`. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const [bottomBar, setBottomBar] = useState<{ height: number } | null>(null);
  const bottom = Math.max(bottomBar?.height ?? 0, insets.bottom, spacing.md) + spacing.md;

  const reserveBarHeight = useCallback((height: number) => {
    const bar = { height };
    setBottomBar(bar);
    // The next screen may gain focus before this one loses it.
    return () => setBottomBar((currentBar) => (currentBar === bar ? null : currentBar));
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastProvider value={setToast}>
      <ReserveBarHeightProvider value={reserveBarHeight}>{children}</ReserveBarHeightProvider>
      {toast && (
        <View style={[styles.anchor, { bottom }]}>
          <ToastBar toast={toast} onDismiss={() => setToast(null)} />
        </View>
      )}
    </ShowToastProvider>
  );
}

const useStyles = createStyles((colors) => ({
  anchor: { position: 'absolute', left: layout.cardInset, right: layout.cardInset, pointerEvents: 'box-none' },
  bar: {
    ...CONTENT_COLUMN,
    maxWidth: layout.maxContentWidth - 2 * layout.cardInset,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.button,
    backgroundColor: colors.inverse,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: spacing.lg, fontWeight: '500' },
  undo: {
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  undoLabel: { fontWeight: '700' },
}));
