import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OnboardingStep, type StepProps } from './OnboardingStep';
import { AppMark } from '../../components/AppMark';
import { FeatureRow } from '../../components/FeatureRow';
import { useLocalizer } from '../../hooks/useLocalizer';

const HIGHLIGHTS = [
  { key: 'chores', icon: 'repeat-outline', tone: 'brand' },
  { key: 'dates', icon: 'gift-outline', tone: 'pink' },
  { key: 'privacy', icon: 'lock-closed-outline', tone: 'blue' },
] as const;

export function WelcomeStep({ onContinue }: StepProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <OnboardingStep
      art={<AppMark size={88} />}
      title={t('onboarding.welcome.title')}
      action={{ label: t('onboarding.welcome.action'), onPress: onContinue }}
    >
      <View>
        {HIGHLIGHTS.map(({ key, icon, tone }) => (
          <FeatureRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`onboarding.welcome.${key}`)}
            hint={t(`onboarding.welcome.${key}Hint`)}
          />
        ))}
      </View>
    </OnboardingStep>
  );
}
