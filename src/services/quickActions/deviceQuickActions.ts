import { addListener, initial, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { QuickActions } from './quickActions';

const ADD_ACTION_ID = 'addReminder';

export function createDeviceQuickActions(): QuickActions {
  let launchActionId = initial?.id;
  return {
    async setAddActionTitle(title) {
      // Android declares a static shortcut that opens a link: a dynamic one is lost when the launcher icon changes.
      if (Platform.OS === 'ios') await setItems([{ id: ADD_ACTION_ID, title, icon: 'add' }]);
    },
    subscribeToAddAction(listener) {
      if (launchActionId === ADD_ACTION_ID) listener();
      launchActionId = undefined;
      const subscription = addListener(({ id }) => {
        if (id === ADD_ACTION_ID) listener();
      });
      return () => subscription.remove();
    },
  };
}
