import type { AppContext } from '../../commands/appContext';
import { createSubscriber, type Subscriber } from '../subscriber';

export function createEntitlementSubscriber(context: AppContext): Subscriber {
  return createSubscriber(context, { name: 'entitlement', run: () => Promise.resolve() });
}
