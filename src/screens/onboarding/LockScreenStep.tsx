import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NotificationPreview } from './NotificationPreview';
import { OnboardingStep, type StepProps } from './OnboardingStep';
import { CheckMark } from '../../components/Checkbox';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useSettings } from '../../hooks/useSettings';
import { createStyles, radius, spacing } from '../../theme';

export function LockScreenStep({ onContinue }: StepProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const [settings, changeSettings] = useSettings();

  function renderOption(isGeneric: boolean): ReactElement {
    const isSelected = settings.lockScreenGeneric === isGeneric;
    const label = t(isGeneric ? 'onboarding.lockScreen.generic' : 'onboarding.lockScreen.titles');
    return (
      <Pressable
        role="radio"
        aria-checked={isSelected}
        aria-label={label}
        pressedScale={0.98}
        onPress={() => changeSettings({ lockScreenGeneric: isGeneric })}
        style={[styles.option, isSelected && styles.selected]}
      >
        <View style={styles.optionHeader}>
          <CheckMark isRound isChecked={isSelected} />
          <Text variant="subheading" style={styles.optionLabel}>
            {label}
          </Text>
        </View>
        <NotificationPreview isGeneric={isGeneric} />
      </Pressable>
    );
  }

  return (
    <OnboardingStep
      title={t('onboarding.lockScreen.title')}
      message={t('onboarding.lockScreen.message')}
      action={{ label: t('common.continue'), onPress: onContinue }}
    >
      <View role="radiogroup" aria-label={t('onboarding.lockScreen.title')} style={styles.options}>
        {renderOption(true)}
        {renderOption(false)}
      </View>
    </OnboardingStep>
  );
}

const useStyles = createStyles((colors) => ({
  options: { gap: spacing.lg },
  option: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderWidth: 2,
    borderRadius: radius.sheet,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: colors.button },
  optionHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  optionLabel: { flex: 1 },
}));
