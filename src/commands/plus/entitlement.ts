import { Mutex } from 'async-mutex';

import { addDays } from '../../domain/localDate';
import type { Product } from '../../domain/plus';
import type { Settings } from '../../domain/settings';
import type { PurchaseOutcome } from '../../services/billing/billing';
import { getToday } from '../../services/clock/clock';
import type { AppStore } from '../../store/appStore';
import type { AppContext } from '../appContext';
import { updateSettings } from '../settings';

export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'cancelled';

const mutexes = new WeakMap<AppStore, Mutex>();

/** Serialises cache updates, so that a slow query that began before a purchase cannot overwrite it. */
function runExclusive({ store }: AppContext, operation: () => Promise<void>): Promise<void> {
  const mutex = mutexes.get(store) ?? new Mutex();
  mutexes.set(store, mutex);
  return mutex.runExclusive(operation);
}

async function cacheEntitlement(
  context: AppContext,
  { plusEntitlement, trialEnd }: Pick<Settings, 'plusEntitlement' | 'trialEnd'>,
): Promise<void> {
  const cached = context.store.getState().settings;
  if (cached.plusEntitlement === plusEntitlement && cached.trialEnd === trialEnd) return;
  const hasHadPlus = cached.hasHadPlus || plusEntitlement !== 'none';
  await updateSettings(context, { plusEntitlement, trialEnd, hasHadPlus });
}

/** Caches the entitlement that the store reports. Rejects, and leaves the cache unchanged, when the store fails. */
export function refreshEntitlement(context: AppContext): Promise<void> {
  const { billing, clock } = context.services;
  return runExclusive(context, async () => {
    const { plan, trialEndsAt } = await billing.getEntitlement();
    const cached = context.store.getState().settings;
    // Google Play reports no trial end, so the date recorded at the purchase stays while the plan does.
    const recordedTrialEnd = plan === cached.plusEntitlement ? cached.trialEnd : null;
    const trialEnd = trialEndsAt === null ? recordedTrialEnd : clock.getLocalDateTime(trialEndsAt).date;
    await cacheEntitlement(context, { plusEntitlement: plan, trialEnd });
  });
}

/** A completed purchase is cached without a second request, which could fail after the user has paid. */
export async function purchasePlus(context: AppContext, { id, trialDays }: Product): Promise<PurchaseOutcome> {
  const { billing, clock } = context.services;
  const outcome = await billing.purchaseProduct(id);
  if (outcome === 'purchased') {
    const trialEnd = trialDays === null ? null : addDays(getToday(clock), trialDays);
    await runExclusive(context, () => cacheEntitlement(context, { plusEntitlement: id, trialEnd }));
  }
  return outcome;
}

export async function restorePlus(context: AppContext): Promise<RestoreOutcome> {
  if ((await context.services.billing.restorePurchases()) === 'cancelled') return 'cancelled';
  await refreshEntitlement(context);
  return context.store.getState().settings.plusEntitlement === 'none' ? 'nothingToRestore' : 'restored';
}
