import type { AppContext } from '../../commands/appContext';
import { createSubscriber, type Subscriber } from '../subscriber';

export function createSyncSubscriber(context: AppContext): Subscriber {
  return createSubscriber(context, { name: 'sync', run: () => Promise.resolve() });
}
