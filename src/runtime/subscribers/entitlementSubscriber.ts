import type { AppContext } from '../../commands/appContext';
import { refreshEntitlement } from '../../commands/plus/entitlement';
import { createSubscriber, type Subscriber } from '../subscriber';

export function createEntitlementSubscriber(context: AppContext): Subscriber {
  return createSubscriber(context, {
    name: 'refreshEntitlement',
    run: () => refreshEntitlement(context),
    subscribe: (refresh) => [context.services.billing.subscribe(() => void refresh())],
  });
}
