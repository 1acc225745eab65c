import { useRef, useState } from 'react';

import type { AppContext } from '../../commands/appContext';
import { useCommand, type CommandOutcome } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useShowToast } from '../../hooks/useToast';
import type { RequestResult } from '../../sync/requestResult';

export interface RequestRunner {
  isBusy: boolean;
  /** Shows the failure, if any. A call while another one runs is ignored. */
  runRequest: <T>(request: (context: AppContext) => Promise<RequestResult<T>>) => Promise<CommandOutcome<T>>;
}

export function useRequest(): RequestRunner {
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  const showToast = useShowToast();
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the state has rendered.
  const isRunning = useRef(false);

  const runRequest: RequestRunner['runRequest'] = async (request) => {
    if (isRunning.current) return { isSuccess: false };
    isRunning.current = true;
    setIsBusy(true);
    const outcome = await runCommand(request);
    isRunning.current = false;
    setIsBusy(false);
    if (!outcome.isSuccess) return outcome;
    if (outcome.value.status === 'done') return { isSuccess: true, value: outcome.value.value };
    showToast({ message: t(`sharing.failures.${outcome.value.failure}`), isError: true });
    return { isSuccess: false };
  };

  return { isBusy, runRequest };
}
