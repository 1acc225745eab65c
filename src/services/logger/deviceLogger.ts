import type { Logger } from './logger';

/** Logs the error's name and code only: a message can quote SQL parameters, which hold user text. */
export function createDeviceLogger(): Logger {
  return {
    logError(operation, error) {
      const name = error instanceof Error ? error.name : typeof error;
      const code = error instanceof Error && 'code' in error ? String(error.code) : 'none';
      console.warn(`${operation} failed: name=${name} code=${code}`);
    },
  };
}
