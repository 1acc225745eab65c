import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LockScreenStep } from './LockScreenStep';
import { PermissionStep } from './PermissionStep';
import { WelcomeStep } from './WelcomeStep';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useSettings } from '../../hooks/useSettings';
import { CONTENT_COLUMN, createStyles, radius, spacing } from '../../theme';
import { CalendarStep } from '../calendar/CalendarStep';

const STEPS = [WelcomeStep, PermissionStep, LockScreenStep, CalendarStep];

export function OnboardingScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useLocalizer();
  const [, changeSettings] = useSettings();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex] ?? WelcomeStep;

  function continueOnboarding(): void {
    if (stepIndex < STEPS.length - 1) setStepIndex(stepIndex + 1);
    else changeSettings({ hasCompletedOnboarding: true });
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.step', { current: stepIndex + 1, total: STEPS.length })}
        style={styles.progress}
      >
        {STEPS.map((_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
      <Step onContinue={continueOnboarding} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  progress: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xl,
  },
  segment: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.separator },
  reachedSegment: { backgroundColor: colors.ring },
}));
