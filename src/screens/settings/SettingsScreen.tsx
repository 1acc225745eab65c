import type { ReactElement } from 'react';

import { FieldRow, SwitchRow } from '../../components/FieldRow';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackScreen } from '../../components/StackScreen';
import { LANGUAGES } from '../../domain/settings';
import { useExpandedField } from '../../hooks/useExpandedField';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/routes';
import { AppLockRow } from '../lock/AppLockRow';
import { NotificationSettingsRow } from '../notifications/NotificationSettingsRow';
import { PlusCard } from '../plus/PlusCard';
import { CloudSyncRow } from '../sharing/CloudSyncRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useLocalizer();
  const [settings, changeSettings] = useSettings();
  const getExpansion = useExpandedField<'language'>();
  const languageOptions = (['system', ...LANGUAGES] as const).map((value) => ({
    value,
    label: t(`settings.languages.${value}`),
  }));

  return (
    <StackScreen title={t('settings.title')}>
      <PlusCard />
      <Section title={t('settings.general')}>
        <NotificationSettingsRow />
        <FieldRow
          hasChevron
          icon="color-palette-outline"
          label={t('settings.appearance')}
          value={t(`settings.themeModes.${settings.themeMode}`)}
          onPress={() => navigation.navigate('Appearance')}
        />
        <FieldRow
          icon="language-outline"
          label={t('settings.language')}
          value={t(`settings.languages.${settings.language}`)}
          hasChevron
          {...getExpansion('language')}
        >
          <SegmentedControl
            label={t('settings.language')}
            options={languageOptions}
            value={settings.language}
            onChange={(language) => changeSettings({ language })}
          />
        </FieldRow>
        <FieldRow
          hasChevron
          icon="apps-outline"
          label={t('settings.widgets')}
          onPress={() => navigation.navigate('Widgets')}
        />
        <FieldRow
          hasChevron
          icon="mic-outline"
          label={t('settings.assistant')}
          onPress={() => navigation.navigate('Assistant')}
        />
      </Section>
      <Section title={t('settings.privacy')}>
        <SwitchRow
          icon="eye-outline"
          label={t('settings.showTitles')}
          hint={t(settings.lockScreenGeneric ? 'settings.showTitlesOff' : 'settings.showTitlesOn')}
          isOn={!settings.lockScreenGeneric}
          onChange={(showsTitles) => changeSettings({ lockScreenGeneric: !showsTitles })}
        />
        <AppLockRow />
        <FieldRow
          hasChevron
          icon="shield-checkmark-outline"
          label={t('settings.privacyStatement')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Section>
      <Section title={t('settings.data')}>
        <CloudSyncRow />
        <FieldRow
          hasChevron
          icon="calendar-outline"
          label={t('settings.calendarSync')}
          value={t(settings.calendarId ? 'common.on' : 'common.off')}
          isValueMuted={!settings.calendarId}
          onPress={() => navigation.navigate('CalendarSync')}
        />
        <FieldRow
          hasChevron
          icon="file-tray-full-outline"
          label={t('settings.backups')}
          onPress={() => navigation.navigate('Backups')}
        />
        <FieldRow
          hasChevron
          icon="phone-portrait-outline"
          label={t('settings.transfer')}
          onPress={() => navigation.navigate('Transfer')}
        />
        <FieldRow
          hasChevron
          icon="document-outline"
          label={t('settings.csv')}
          onPress={() => navigation.navigate('Csv')}
        />
      </Section>
    </StackScreen>
  );
}
