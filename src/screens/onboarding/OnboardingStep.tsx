import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { ScreenFooter, ScrollBody } from '../../components/ScreenParts';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme';

export interface StepProps {
  onContinue: () => void;
}

interface OnboardingStepProps {
  /** Shown above the title. */
  art?: ReactNode;
  title: string;
  message?: string;
  action: ButtonProps;
  /** Adds a "Not now" button. */
  onSkip?: () => void;
  children?: ReactNode;
}

export function OnboardingStep({ art, title, message, action, onSkip, children }: OnboardingStepProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <>
      <ScrollBody>
        <View style={styles.content}>
          {art}
          <View style={styles.texts}>
            <Text variant="largeTitle" role="heading" maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
          </View>
          {children}
        </View>
      </ScrollBody>
      <ScreenFooter>
        <Button {...action} />
        {onSkip && <Button variant="plain" label={t('common.notNow')} onPress={onSkip} />}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xl,
  },
  texts: { gap: spacing.md },
});
