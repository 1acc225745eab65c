import { useMemo } from 'react';

import { useAppContext } from './useAppState';
import { useLocalizer } from './useLocalizer';
import { useShowToast } from './useToast';
import type { AppContext } from '../commands/appContext';
import type { Commit } from '../commands/transaction';
import { undoChanges } from '../commands/undoChanges';
import { describeError } from '../i18n/describeError';

export type CommandOutcome<T> = { isSuccess: true; value: T } | { isSuccess: false };

type Command<T> = (context: AppContext) => Promise<T>;

export interface CommandRunner {
  /** Runs `command` and shows its error, if any. Never rejects. */
  runCommand: <T>(command: Command<T>) => Promise<CommandOutcome<T>>;
  /** Like `runCommand`, and confirms a success with a bar that offers Undo. */
  runUndoable: <T>(
    command: Command<Commit<T>>,
    describeResult: (result: T) => string,
  ) => Promise<CommandOutcome<Commit<T>>>;
}

export function useCommand(): CommandRunner {
  const context = useAppContext();
  const localizer = useLocalizer();
  const showToast = useShowToast();

  return useMemo(() => {
    const runCommand: CommandRunner['runCommand'] = async (command) => {
      try {
        return { isSuccess: true, value: await command(context) };
      } catch (error) {
        context.services.logger.logError('runCommand', error);
        showToast({ message: describeError(localizer, error), isError: true });
        return { isSuccess: false };
      }
    };

    const runUndoable: CommandRunner['runUndoable'] = async (command, describeResult) => {
      const outcome = await runCommand(command);
      if (outcome.isSuccess) {
        const { result, changes } = outcome.value;
        showToast({
          message: describeResult(result),
          onUndo: () => void runCommand(() => undoChanges(context, changes)),
        });
      }
      return outcome;
    };

    return { runCommand, runUndoable };
  }, [context, localizer, showToast]);
}
