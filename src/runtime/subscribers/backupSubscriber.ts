import type { AppContext } from '../../commands/appContext';
import { deleteUnusedFiles } from '../../commands/attachments/deleteUnusedFiles';
import { createDailyBackup } from '../../commands/backups/createBackup';
import type { Instant } from '../../domain/localDate';
import { createSubscriber, type Subscriber } from '../subscriber';

/** Well above the time for which Undo is offered. */
export const UNDO_RETENTION_MS = 60_000;

function createAttachmentSubscriber(context: AppContext): Subscriber {
  const { store, services } = context;
  const deletionTimes = new Map<string, Instant>();

  const isUndoPending = (attachmentId: string): boolean =>
    services.clock.getNow() - (deletionTimes.get(attachmentId) ?? -Infinity) < UNDO_RETENTION_MS;

  return createSubscriber(context, {
    name: 'deleteUnusedFiles',
    run: () => deleteUnusedFiles(context, isUndoPending),
    isAffected: (state, previous) =>
      state.attachments.size < previous.attachments.size || state.reminders.size < previous.reminders.size,
    subscribe: () => [
      store.subscribe(({ attachments, reminders }, previous) => {
        if (attachments === previous.attachments) return;
        // Purging a reminder has no Undo, so its files need no retention.
        for (const { id, reminderId } of previous.attachments.values()) {
          if (!attachments.has(id) && reminders.has(reminderId)) deletionTimes.set(id, services.clock.getNow());
        }
      }),
    ],
  });
}

/** Takes the daily backup, then deletes the files that nothing refers to. One failing step does not stop the others. */
export function createBackupSubscriber(context: AppContext): Subscriber {
  const { filePicker, shareSheet } = context.services;
  const steps = [
    createSubscriber(context, { name: 'deleteAbandonedFiles', run: () => filePicker.deleteAbandonedFiles() }),
    createSubscriber(context, { name: 'deleteExpiredFiles', run: () => shareSheet.deleteExpiredFiles() }),
    createSubscriber(context, { name: 'createDailyBackup', run: () => createDailyBackup(context) }),
    createAttachmentSubscriber(context),
  ];
  return {
    async refresh() {
      for (const step of steps) await step.refresh();
    },
    async stop() {
      await Promise.all(steps.map((step) => step.stop()));
    },
  };
}
