import type { AppContext } from '../../commands/appContext';
import { requestNotificationPermission, requestUrgentPermission } from '../../commands/notifications/requestPermission';
import { useAppState } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { NotificationPermission } from '../../services/notifier/notifier';

export interface PermissionAction {
  label: string;
  onPress: () => void;
}

/** An action is `undefined` when its permission is granted or does not exist on the device. */
type PermissionActions = Record<
  'notifications' | 'urgent' | 'exactAlarms' | 'hibernation',
  PermissionAction | undefined
>;

type Command = (context: AppContext) => Promise<void>;

const openSystemSettings: Command = ({ services }) => services.links.openSystemSettings();
const openExactAlarmSettings: Command = ({ services }) => services.notifier.openExactAlarmSettings();

/** Returns the action that obtains each missing permission. */
export function usePermissionActions(): PermissionActions {
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  const status = useAppState((state) => state.notifications.status);

  function createAction(label: string, command: Command): PermissionAction {
    return { label, onPress: () => void runCommand(command) };
  }

  /** The system shows its prompt only once; after a refusal only its settings can grant the permission. */
  function chooseAction(
    permission: NotificationPermission | null | undefined,
    request: Command,
  ): PermissionAction | undefined {
    if (permission === 'undetermined') return createAction(t('notifications.permissions.turnOn'), request);
    return permission === 'denied' ? createAction(t('common.openSettings'), openSystemSettings) : undefined;
  }

  return {
    notifications: chooseAction(status?.permission, requestNotificationPermission),
    urgent: chooseAction(status?.urgentPermission, requestUrgentPermission),
    exactAlarms:
      status?.hasExactAlarmPermission === false
        ? createAction(t('common.openSettings'), openExactAlarmSettings)
        : undefined,
    hibernation:
      status?.isExemptFromHibernation === false
        ? createAction(t('common.openSettings'), openSystemSettings)
        : undefined,
  };
}
