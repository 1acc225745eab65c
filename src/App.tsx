import Ionicons from '@expo/vector-icons/Ionicons';
import { BricolageGrotesque_800ExtraBold } from '@expo-google-fonts/bricolage-grotesque/800ExtraBold';
import { useFonts } from 'expo-font';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { AppContextProvider } from './hooks/useAppState';
import { RootNavigator } from './navigation/RootNavigator';
import { startRuntime, type Runtime, type StartResult } from './runtime/runtime';
import { RecoveryScreen } from './screens/backups/RecoveryScreen';
import { LockGate } from './screens/lock/LockGate';
import type { Services } from './services/services';
import { DISPLAY_FONT } from './theme';

const FONTS = { [DISPLAY_FONT]: BricolageGrotesque_800ExtraBold, ...(Ionicons.font as Record<string, number>) };

function RunningApp({ runtime }: { runtime: Runtime }): ReactElement {
  const { context } = runtime;
  const settings = useStore(context.store, (state) => state.settings);
  const deviceLocale = useStore(context.store, (state) => state.deviceLocale);

  useEffect(() => {
    void runtime.refresh();
  }, [runtime]);

  return (
    <AppProviders services={context.services} settings={settings} deviceLocale={deviceLocale}>
      <AppContextProvider value={context}>
        <LockGate>
          <ErrorBoundary logger={context.services.logger}>
            <ToastHost>
              <RootNavigator />
            </ToastHost>
          </ErrorBoundary>
        </LockGate>
      </AppContextProvider>
    </AppProviders>
  );
}

/** Renders nothing, so that the splash screen stays, until the settings, the data and the fonts are loaded. */
export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [startResult, setStartResult] = useState<StartResult | null>(null);
  const startApp = useCallback(() => void startRuntime(services).then(setStartResult), [services]);
  useEffect(startApp, [startApp]);

  if (!startResult || !(areFontsLoaded || fontError)) return null;
  if (startResult.status === 'ready') return <RunningApp runtime={startResult.runtime} />;
  return (
    <AppProviders services={services} settings={startResult.settings} deviceLocale={services.localeSource.getLocale()}>
      <RecoveryScreen error={startResult.error} onRetry={startApp} />
    </AppProviders>
  );
}
