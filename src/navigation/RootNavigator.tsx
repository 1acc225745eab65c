import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactElement } from 'react';

import { useAppState } from '../hooks/useAppState';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useTheme, type Theme } from '../theme';
import type { StackRoutes } from './routes';
import { SLIDE_UP_ROUTES, STACK_SCREENS, type MainRouteName } from './stackScreens';
import { useNavigationRequests } from './useNavigationRequests';

const Stack = createNativeStackNavigator<StackRoutes>();
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

const mainScreens = (Object.entries(STACK_SCREENS) as [MainRouteName, ComponentType][]).map(([name, component]) => (
  <Stack.Screen
    key={name}
    name={name}
    component={component}
    options={SLIDE_UP_ROUTES.includes(name) ? SLIDE_UP_OPTIONS : undefined}
  />
));

function getNavigationTheme({ colors, colorScheme }: Theme): NavigationTheme {
  const { button: primary, page: background, card, text, separator: border, danger: notification } = colors;
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { primary, background, card, text, border, notification },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const hasCompletedOnboarding = useAppState((state) => state.settings.hasCompletedOnboarding);
  const [isReady, setIsReady] = useState(false);
  useNavigationRequests(navigationRef, isReady);

  return (
    <NavigationContainer ref={navigationRef} theme={getNavigationTheme(theme)} onReady={() => setIsReady(true)}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {hasCompletedOnboarding ? mainScreens : <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
