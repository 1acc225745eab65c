import type { AppContext } from '../../commands/appContext';
import { createSubscriber, type Subscriber } from '../subscriber';

export function createTrashSubscriber(context: AppContext): Subscriber {
  return createSubscriber(context, { name: 'trash', run: () => Promise.resolve() });
}
