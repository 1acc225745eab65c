import type { AppIconName } from '../../domain/appearance';

/** The icon on the home screen. The system stores the choice; the app keeps no copy of it. */
export interface AppIcon {
  /** Android launchers may close the app and drop its home screen shortcut when the icon changes. */
  mayCloseApp: boolean;
  getIconName: () => Promise<AppIconName>;
  /** Rejects when the system refuses the change. */
  setIconName: (name: AppIconName) => Promise<void>;
}
