import type { AppContext } from '../../commands/appContext';
import { purgeTrash } from '../../commands/trash/deleteReminders';
import { createSubscriber, type Subscriber } from '../subscriber';

export function createTrashSubscriber(context: AppContext): Subscriber {
  return createSubscriber(context, { name: 'purgeTrash', run: () => purgeTrash(context) });
}
