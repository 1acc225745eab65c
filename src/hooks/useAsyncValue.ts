import { useEffect, useState } from 'react';

import { useServices } from './useServices';

export type AsyncState<T> = { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; value: T };

/**
 * Runs `load`, which must be memoized, and runs it again when it changes or on `reload`.
 * The previous result stays until the new one arrives. A failure is logged under `operation`.
 */
export function useAsyncValue<T>(
  operation: string,
  load: () => Promise<T>,
): [state: AsyncState<T>, reload: () => void] {
  const { logger } = useServices();
  const [state, setState] = useState<AsyncState<T>>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setState({ status: 'loaded', value }),
      (error: unknown) => {
        logger.logError(operation, error);
        if (isCurrent) setState({ status: 'failed' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [operation, load, logger, reloadCount]);

  return [state, () => setReloadCount((count) => count + 1)];
}
