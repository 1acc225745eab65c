import { Alert, type AlertButton } from 'react-native';

import type { Dialogs } from './dialogs';

export function createDeviceDialogs(): Dialogs {
  return {
    requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
      new Promise((resolve) => {
        const buttons: AlertButton[] = [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
        ];
        Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
      }),
  };
}
