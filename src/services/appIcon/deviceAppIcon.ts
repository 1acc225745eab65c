import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { AppIcon } from './appIcon';
import { APP_ICON_NAMES, DEFAULT_APPEARANCE } from '../../domain/appearance';

/** Implemented in modules/rondo-app-icon. On iOS, `null` is the primary icon. */
interface NativeAppIcon {
  getIconName: () => Promise<string | null>;
  setIconName: (name: string | null) => Promise<void>;
}

export function createDeviceAppIcon(): AppIcon {
  const native = requireNativeModule<NativeAppIcon>('RondoAppIcon');
  const isIos = Platform.OS === 'ios';
  return {
    mayCloseApp: !isIos,
    async getIconName() {
      const reportedName = await native.getIconName();
      return APP_ICON_NAMES.find((name) => name === reportedName) ?? DEFAULT_APPEARANCE;
    },
    setIconName: (name) => native.setIconName(isIos && name === DEFAULT_APPEARANCE ? null : name),
  };
}
