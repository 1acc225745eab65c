import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import { OnboardingStep, type StepProps } from '../onboarding/OnboardingStep';

export function CalendarStep({ onContinue }: StepProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <OnboardingStep
      title={t('settings.calendarSync')}
      action={{ label: t('common.continue'), onPress: onContinue }}
      onSkip={onContinue}
    />
  );
}
