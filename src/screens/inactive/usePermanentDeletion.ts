import type { AppContext } from '../../commands/appContext';
import { deleteReminderPermanently, emptyTrash } from '../../commands/trash/deleteReminders';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useToast';
import type { Confirmation } from '../../services/dialogs/dialogs';

interface PermanentDeletion {
  confirmAndDelete: (reminderId: string) => Promise<void>;
  confirmAndEmptyTrash: (reminderCount: number) => Promise<void>;
}

/** Both actions ask first, because neither can be undone. */
export function usePermanentDeletion(): PermanentDeletion {
  const { t } = useLocalizer();
  const { dialogs } = useServices();
  const { runCommand } = useCommand();
  const showToast = useShowToast();

  async function confirmAndRun(
    texts: Pick<Confirmation, 'title' | 'message' | 'confirmLabel'>,
    command: (context: AppContext) => Promise<void>,
    successMessage: string,
  ): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      ...texts,
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed && (await runCommand(command)).isSuccess) showToast({ message: successMessage });
  }

  return {
    confirmAndDelete: (reminderId) =>
      confirmAndRun(
        {
          title: t('trash.confirmDelete.title'),
          message: t('trash.confirmDelete.message'),
          confirmLabel: t('common.delete'),
        },
        (context) => deleteReminderPermanently(context, reminderId),
        t('trash.deleted'),
      ),
    confirmAndEmptyTrash: (count) =>
      confirmAndRun(
        {
          title: t('trash.confirmEmpty.title'),
          message: t('trash.confirmEmpty.message', { count }),
          confirmLabel: t('trash.emptyTrash'),
        },
        emptyTrash,
        t('trash.emptied'),
      ),
  };
}
