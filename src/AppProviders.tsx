import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LocalizerProvider } from './hooks/useLocalizer';
import { ServicesProvider } from './hooks/useServices';
import { getLocalizer } from './i18n/localizer';
import { SystemAppearanceSync } from './screens/appearance/SystemAppearanceSync';
import type { Services } from './services/services';
import type { AppState } from './store/appStore';
import { ThemeProvider, useTheme } from './theme';

interface AppProvidersProps extends Pick<AppState, 'settings' | 'deviceLocale'> {
  services: Services;
  children: ReactNode;
}

function ThemedStatusBar(): ReactElement {
  return <StatusBar style={useTheme().colorScheme === 'dark' ? 'light' : 'dark'} />;
}

/** The providers that need no database, so that the recovery screen has them too. */
export function AppProviders({ services, settings, deviceLocale, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider value={services}>
            <LocalizerProvider value={getLocalizer({ settings, deviceLocale })}>
              <ThemeProvider settings={settings}>
                <ThemedStatusBar />
                <SystemAppearanceSync settings={settings} />
                {children}
              </ThemeProvider>
            </LocalizerProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
