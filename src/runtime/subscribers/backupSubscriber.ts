import type { AppContext } from '../../commands/appContext';
import { createSubscriber, type Subscriber } from '../subscriber';

export function createBackupSubscriber(context: AppContext): Subscriber {
  return createSubscriber(context, { name: 'backup', run: () => Promise.resolve() });
}
