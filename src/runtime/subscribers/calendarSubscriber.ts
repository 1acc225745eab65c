import type { AppContext } from '../../commands/appContext';
import { createSubscriber, type Subscriber } from '../subscriber';

export function createCalendarSubscriber(context: AppContext): Subscriber {
  return createSubscriber(context, { name: 'calendar', run: () => Promise.resolve() });
}
