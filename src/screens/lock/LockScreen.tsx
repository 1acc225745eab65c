import { useEffect, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnlockMethod } from './useUnlockMethod';
import { useUnlockPrompt } from './useUnlockPrompt';
import { AppMark } from '../../components/AppMark';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Icon, type IconName } from '../../components/Icon';
import { ScreenFooter } from '../../components/ScreenParts';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import type { UnlockMethod } from '../../services/authenticator/authenticator';
import { CONTENT_COLUMN, createStyles, LIMITED_FONT_SCALE, radius, spacing, useTheme } from '../../theme';

const METHOD_ICONS: Record<UnlockMethod, IconName> = {
  face: 'scan-outline',
  fingerprint: 'finger-print',
  passcode: 'keypad-outline',
  none: 'lock-open-outline',
};

export function LockScreen(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocalizer();
  const { lifecycle } = useServices();
  const insets = useSafeAreaInsets();
  const method = useUnlockMethod() ?? 'passcode';
  const { hasFailed, showPrompt } = useUnlockPrompt();

  useEffect(() => {
    Keyboard.dismiss();
    // The back button must not reach the hidden screens.
    return lifecycle.subscribeToBackPress(lifecycle.moveToBackground);
  }, [lifecycle]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.screen, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.mark}>
          <AppMark size={104} />
          <View style={styles.padlock}>
            <Icon name="lock-closed" size={20} color={colors.onInverse} />
          </View>
        </View>
        <Text variant="title" role="heading" maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={styles.centered}>
          {t('lock.title')}
        </Text>
        <Text color="textSecondary" style={[styles.centered, styles.message]}>
          {t('lock.message')}
        </Text>
      </ScrollView>
      <ScreenFooter>
        {hasFailed && <FieldError message={t('lock.failed')} />}
        <Button icon={METHOD_ICONS[method]} label={t('lock.unlock')} onPress={showPrompt} />
        <Text variant="caption" color="textSecondary" style={styles.centered}>
          {t(`lock.methods.${method}`)}
        </Text>
      </ScreenFooter>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.page },
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  mark: { marginBottom: spacing.xxl },
  padlock: {
    position: 'absolute',
    right: -spacing.xl,
    bottom: -spacing.lg,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: colors.page,
    backgroundColor: colors.inverse,
  },
  centered: { textAlign: 'center' },
  message: { maxWidth: 320 },
}));
