import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import type { UnlockMethod } from '../../services/authenticator/authenticator';

/** Returns `null` until the method is known. It is read again on foreground, after a visit to the system settings. */
export function useUnlockMethod(): UnlockMethod | null {
  const { authenticator, lifecycle, logger } = useServices();
  const [method, setMethod] = useState<UnlockMethod | null>(null);

  useEffect(() => {
    function loadMethod(): void {
      authenticator.getUnlockMethod().then(setMethod, (error: unknown) => logger.logError('getUnlockMethod', error));
    }
    loadMethod();
    return lifecycle.subscribe((state) => {
      if (state === 'active') loadMethod();
    });
  }, [authenticator, lifecycle, logger]);

  return method;
}
