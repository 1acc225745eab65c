import { StackActions, useNavigation } from '@react-navigation/native';

import { useRequest } from './useRequest';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useToast';
import { createInvitation, keepAsPrivateList } from '../../sync/shareList';

/** Returns a function that asks before an irreversible action. */
export function useConfirmation(): (title: string, message: string, confirmLabel: string) => Promise<boolean> {
  const { t } = useLocalizer();
  const { dialogs } = useServices();
  return (title, message, confirmLabel) =>
    dialogs.requestConfirmation({ title, message, confirmLabel, cancelLabel: t('common.cancel'), isDestructive: true });
}

/** Returns a function that closes every screen above Home and selects the list filter `listId`. */
export function useShowHome(): (listId: string | null) => void {
  const navigation = useNavigation();
  return (listId) => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home', params: { listId } }));
}

export function useKeepAsPrivate(): (shareId: string) => Promise<void> {
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  const requestConfirmation = useConfirmation();
  const showToast = useShowToast();
  const showHome = useShowHome();

  return async (shareId) => {
    const [title, message] = [t('sharing.keepPrivateTitle'), t('sharing.keepPrivateMessage')];
    if (!(await requestConfirmation(title, message, t('sharing.keepPrivate')))) return;
    const { isSuccess } = await runCommand((context) => keepAsPrivateList(context, shareId));
    if (!isSuccess) return;
    showHome(null);
    showToast({ message: t('sharing.keptPrivate') });
  };
}

export interface InvitationSender {
  isBusy: boolean;
  /** Creates an invitation and opens the system share sheet. The text names no list and no reminder. */
  sendInvitation: (shareId: string) => Promise<void>;
}

export function useInvitationSender(): InvitationSender {
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  const { isBusy, runRequest } = useRequest();

  async function sendInvitation(shareId: string): Promise<void> {
    const outcome = await runRequest((context) => createInvitation(context, shareId));
    if (!outcome.isSuccess) return;
    const text = t('sharing.list.invitationText', { url: outcome.value });
    await runCommand(({ services }) => services.shareSheet.shareText(text));
  }

  return { isBusy, sendInvitation };
}
