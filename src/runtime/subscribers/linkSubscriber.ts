import type { AppContext } from '../../commands/appContext';
import { createSubscriber, type Subscriber } from '../subscriber';

export function createLinkSubscriber(context: AppContext): Subscriber {
  return createSubscriber(context, { name: 'link', run: () => Promise.resolve() });
}
