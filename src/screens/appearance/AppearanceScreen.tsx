import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconPicker } from './IconPicker';
import { MatchingIconOffer } from './MatchingIconOffer';
import { ThemePicker } from './ThemePicker';
import { ThemePreview } from './ThemePreview';
import { useAppIcon } from './useAppIcon';
import { changeColorTheme } from '../../commands/appearance/appearance';
import { PlusBadge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SwitchRow } from '../../components/FieldRow';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackScreen } from '../../components/StackScreen';
import { DEFAULT_APPEARANCE, type AppIconName } from '../../domain/appearance';
import { THEME_MODES, type ColorTheme } from '../../domain/settings';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlusGate } from '../../hooks/usePlusGate';
import { useSettings } from '../../hooks/useSettings';
import { spacing, ThemeProvider } from '../../theme';

export function AppearanceScreen(): ReactElement {
  const { t } = useLocalizer();
  const [settings, changeSettings] = useSettings();
  const { runCommand } = useCommand();
  const { access, runWithPlus } = usePlusGate('themes');
  const [iconName, changeIcon] = useAppIcon();
  const [previewedTheme, setPreviewedTheme] = useState<ColorTheme | null>(null);
  const [isIconOffered, setIsIconOffered] = useState(false);

  const selectedTheme = previewedTheme ?? settings.colorTheme;
  const previewSettings = { ...settings, colorTheme: selectedTheme };
  const plusBadge = access !== 'available' && <PlusBadge />;
  const hasPlusChoice = [settings.colorTheme, iconName].some((name) => name && name !== DEFAULT_APPEARANCE);

  async function applyTheme(colorTheme: ColorTheme): Promise<void> {
    const { isSuccess } = await runCommand((context) => changeColorTheme(context, colorTheme));
    setPreviewedTheme(null);
    setIsIconOffered(isSuccess);
  }

  function selectTheme(colorTheme: ColorTheme): void {
    if (access === 'available') void applyTheme(colorTheme);
    else setPreviewedTheme(colorTheme === settings.colorTheme ? null : colorTheme);
  }

  function runIfAllowed(name: AppIconName, action: () => void): void {
    if (name === DEFAULT_APPEARANCE) action();
    else runWithPlus(action);
  }

  function selectIcon(name: AppIconName): void {
    setIsIconOffered(false);
    runIfAllowed(name, () => void changeIcon(name));
  }

  function renderFooter(): ReactElement | null {
    if (previewedTheme) {
      const name = t(`appearance.names.${previewedTheme}`);
      return (
        <ThemeProvider settings={previewSettings}>
          <Button
            label={t(previewedTheme === DEFAULT_APPEARANCE ? 'appearance.reset' : 'appearance.applyWithPlus', { name })}
            onPress={() => runIfAllowed(previewedTheme, () => void applyTheme(previewedTheme))}
          />
        </ThemeProvider>
      );
    }
    if (!isIconOffered || iconName === selectedTheme) return null;
    return <MatchingIconOffer colorTheme={selectedTheme} onAccept={() => selectIcon(selectedTheme)} />;
  }

  return (
    <StackScreen title={t('settings.appearance')} footer={renderFooter()}>
      {access === 'readOnly' && hasPlusChoice && (
        <Banner
          icon="lock-closed-outline"
          title={t('appearance.lapsed.title')}
          message={t('appearance.lapsed.message')}
        />
      )}
      <ThemeProvider settings={previewSettings}>
        <ThemePreview />
      </ThemeProvider>
      <View style={styles.mode}>
        <SegmentedControl
          label={t('appearance.mode')}
          options={THEME_MODES.map((value) => ({ value, label: t(`settings.themeModes.${value}`) }))}
          value={settings.themeMode}
          onChange={(themeMode) => changeSettings({ themeMode })}
        />
      </View>
      <Section title={t('appearance.color')} badge={plusBadge}>
        <ThemePicker selectedTheme={selectedTheme} onSelect={selectTheme} />
      </Section>
      <Section title={t('appearance.icon')} badge={plusBadge}>
        <IconPicker selectedName={iconName} onSelect={selectIcon} />
      </Section>
      <Section title={t('appearance.darkMode')}>
        <SwitchRow
          icon="moon-outline"
          label={t('appearance.trueBlack')}
          hint={t('appearance.trueBlackHint')}
          hasSeparator={false}
          isOn={settings.trueBlack}
          onChange={(trueBlack) => changeSettings({ trueBlack })}
        />
      </Section>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  mode: { marginTop: spacing.lg },
});
