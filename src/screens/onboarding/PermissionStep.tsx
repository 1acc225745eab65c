import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NotificationPreview } from './NotificationPreview';
import { OnboardingStep, type StepProps } from './OnboardingStep';
import { requestNotificationPermission } from '../../commands/notifications/requestPermission';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { createStyles, radius, spacing } from '../../theme';

export function PermissionStep({ onContinue }: StepProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  return (
    <OnboardingStep
      art={
        <View aria-hidden style={styles.backdrop}>
          <NotificationPreview isGeneric={false} hasButtons />
        </View>
      }
      title={t('onboarding.permission.title')}
      message={t('onboarding.permission.message')}
      action={{
        label: t('onboarding.permission.action'),
        onPress: () => void runCommand(requestNotificationPermission).then(onContinue),
      }}
      onSkip={onContinue}
    />
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    paddingHorizontal: spacing.xl,
    paddingVertical: 56,
    borderRadius: radius.sheet,
    backgroundColor: colors.tones.brand.background,
  },
}));
