import { useCallback, useEffect, useRef, useState } from 'react';

import { unlockApp } from '../../commands/lock/appLock';
import { useAppContext } from '../../hooks/useAppState';
import type { LifecycleState } from '../../services/lifecycle/lifecycle';

interface UnlockPrompt {
  hasFailed: boolean;
  showPrompt: () => void;
}

/** Shows the system prompt once per return to the foreground; after a cancellation it waits for `showPrompt`. */
export function useUnlockPrompt(): UnlockPrompt {
  const context = useAppContext();
  const { lifecycle, logger, privacyCover } = context.services;
  const [hasFailed, setHasFailed] = useState(false);
  const isPromptOpenRef = useRef(false);

  const showPrompt = useCallback(() => {
    if (isPromptOpenRef.current) return;
    isPromptOpenRef.current = true;
    void unlockApp(context)
      .catch((error: unknown) => {
        logger.logError('unlockApp', error);
        return 'failed';
      })
      .then((result) => {
        isPromptOpenRef.current = false;
        setHasFailed(result === 'failed');
      });
  }, [context, logger]);

  useEffect(() => {
    let shouldPrompt = true;
    function handleState(state: LifecycleState): void {
      // Android's passcode screen sends the app to the background; prompting again after it would loop.
      if (state === 'background' && !isPromptOpenRef.current) shouldPrompt = true;
      if (state !== 'active' || !shouldPrompt) return;
      shouldPrompt = false;
      showPrompt();
    }
    handleState(lifecycle.getState());
    return lifecycle.subscribe(handleState);
  }, [lifecycle, showPrompt]);

  useEffect(() => privacyCover.subscribeToUnlockRequests(showPrompt), [privacyCover, showPrompt]);

  return { hasFailed, showPrompt };
}
