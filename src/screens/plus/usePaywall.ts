import { useCallback, useEffect, useState } from 'react';

import { purchasePlus, restorePlus } from '../../commands/plus/entitlement';
import type { Product } from '../../domain/plus';
import { useAppContext } from '../../hooks/useAppState';

export type Catalog = { status: 'loading' } | { status: 'unavailable' } | { status: 'ready'; products: Product[] };
export type PaywallNotice = 'pending' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed';

type StoreRequest = 'purchase' | 'restore';

export interface Paywall {
  catalog: Catalog;
  runningRequest: StoreRequest | null;
  notice: PaywallNotice | null;
  reloadCatalog: () => void;
  startPurchase: (product: Product) => void;
  startRestore: () => void;
}

export function usePaywall(): Paywall {
  const context = useAppContext();
  const { billing, logger } = context.services;
  const [catalog, setCatalog] = useState<Catalog>({ status: 'loading' });
  const [runningRequest, setRunningRequest] = useState<StoreRequest | null>(null);
  const [notice, setNotice] = useState<PaywallNotice | null>(null);

  const loadCatalog = useCallback(() => {
    billing.listProducts().then(
      // A store that does not sell in the account's country answers with no products.
      (products) => setCatalog(products.length > 0 ? { status: 'ready', products } : { status: 'unavailable' }),
      (error: unknown) => {
        logger.logError('listProducts', error);
        setCatalog({ status: 'unavailable' });
      },
    );
  }, [billing, logger]);
  useEffect(loadCatalog, [loadCatalog]);

  async function runRequest(request: StoreRequest, sendRequest: () => Promise<string>): Promise<void> {
    if (runningRequest) return;
    setRunningRequest(request);
    setNotice(null);
    try {
      const outcome = await sendRequest();
      if (outcome === 'pending' || outcome === 'nothingToRestore') setNotice(outcome);
    } catch (error) {
      logger.logError(`${request}Plus`, error);
      setNotice(`${request}Failed`);
    }
    setRunningRequest(null);
  }

  return {
    catalog,
    runningRequest,
    notice,
    reloadCatalog() {
      setCatalog({ status: 'loading' });
      setNotice(null);
      loadCatalog();
    },
    startPurchase: (product) => void runRequest('purchase', () => purchasePlus(context, product)),
    startRestore: () => void runRequest('restore', () => restorePlus(context)),
  };
}
