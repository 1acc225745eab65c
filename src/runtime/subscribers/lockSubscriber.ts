import type { AppContext } from '../../commands/appContext';
import { createSubscriber, type Subscriber } from '../subscriber';

export function createLockSubscriber(context: AppContext): Subscriber {
  return createSubscriber(context, { name: 'lock', run: () => Promise.resolve() });
}
