import { useEffect, useRef, useState } from 'react';

import { startDictation, type Dictation, type DictationState } from '../../commands/dictation/startDictation';
import { useAppContext } from '../../hooks/useAppState';

interface DictationControls {
  state: DictationState;
  finishDictation: () => void;
  restartDictation: () => void;
}

/** Starts listening on mount and releases the microphone on unmount. */
export function useDictation(): DictationControls {
  const context = useAppContext();
  const [state, setState] = useState<DictationState>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(1);
  const dictationRef = useRef<Dictation>(null);

  useEffect(() => {
    const dictation = startDictation(context, setState);
    dictationRef.current = dictation;
    return dictation.cancel;
  }, [context, attemptCount]);

  return {
    state,
    finishDictation: () => dictationRef.current?.finish(),
    restartDictation() {
      setState({ status: 'starting' });
      setAttemptCount((count) => count + 1);
    },
  };
}
