import { StackActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';

import type { StackRoutes } from './routes';
import { useAppContext, useAppState } from '../hooks/useAppState';
import { DETAIL_ROUTES } from '../hooks/useOpenReminder';
import { selectIsLocked, type AppState, type NavigationRequest } from '../store/appStore';

type NavigationRef = NavigationContainerRefWithCurrent<StackRoutes>;

function openRequestedScreen(navigation: NavigationRef, request: NavigationRequest, { reminders }: AppState): void {
  switch (request.screen) {
    case 'Home':
      return navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    case 'ReminderDetail': {
      const kind = reminders.get(request.reminderId)?.kind ?? 'task';
      return navigation.navigate(DETAIL_ROUTES[kind], { reminderId: request.reminderId });
    }
    case 'ReminderEditor':
      // A push leaves an editor that is already open, and its input, untouched.
      return navigation.dispatch(
        StackActions.push('ReminderEditor', { initialFields: { title: request.title ?? '' } }),
      );
    case 'JoinList':
      return navigation.navigate('JoinList', { invitationUrl: request.invitationUrl });
  }
}

/** Opens the screen that a notification, link or shortcut asked for, once the app is onboarded and unlocked. */
export function useNavigationRequests(navigation: NavigationRef, isNavigationReady: boolean): void {
  const { store } = useAppContext();
  const request = useAppState((state) =>
    state.settings.hasCompletedOnboarding && !selectIsLocked(state) ? state.navigationRequest : null,
  );

  useEffect(() => {
    if (!request || !isNavigationReady) return;
    store.setState({ navigationRequest: null });
    openRequestedScreen(navigation, request, store.getState());
  }, [request, isNavigationReady, navigation, store]);
}
