import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OnboardingStep, type StepProps } from './OnboardingStep';
import { AppMark } from '../../components/AppMark';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme';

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
      {HIGHLIGHTS.map(({ key, icon, tone }) => (
        <View key={key} accessible style={styles.highlight}>
          <IconTile icon={icon} tone={tone} size={44} />
          <View style={styles.texts}>
            <Text variant="subheading">{t(`onboarding.welcome.${key}`)}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`onboarding.welcome.${key}Hint`)}
            </Text>
          </View>
        </View>
      ))}
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  highlight: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  texts: { flex: 1, gap: spacing.xxs },
});
