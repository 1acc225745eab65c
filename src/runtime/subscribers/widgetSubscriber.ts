import type { AppContext } from '../../commands/appContext';
import { createSubscriber, type Subscriber } from '../subscriber';

export function createWidgetSubscriber(context: AppContext): Subscriber {
  return createSubscriber(context, { name: 'widget', run: () => Promise.resolve() });
}
