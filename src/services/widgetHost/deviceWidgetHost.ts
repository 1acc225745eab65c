import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { WidgetHost } from './widgetHost';

/** `canPinWidget` and `requestPinWidget` exist on Android only. */
function getModule(): WidgetHost {
  return requireNativeModule<WidgetHost>('RondoWidgets');
}

export function createDeviceWidgetHost(): WidgetHost {
  return {
    readSnapshot: async () => (await getModule().readSnapshot()) ?? null,
    writeSnapshot: async (json) => getModule().writeSnapshot(json),
    canPinWidget: () => Platform.OS === 'android' && getModule().canPinWidget(),
    requestPinWidget: async (size) => getModule().requestPinWidget(size),
    decryptSpokenText: async (encryptedText) => (await getModule().decryptSpokenText(encryptedText)) ?? null,
  };
}
