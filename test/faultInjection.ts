import type { TestServices } from './testApp';

/** `failure` rejects one write. `termination` rejects that write and every later one, including any cleanup. */
export const FAULT_MODES = ['failure', 'termination'] as const;
export type FaultMode = (typeof FAULT_MODES)[number];

export interface FaultInjector {
  /** Makes the write with the zero-based `writeIndex` fail, counted from now. */
  arm: (mode: FaultMode, writeIndex: number) => void;
  /** Returns whether the fault occurred. */
  disarm: () => boolean;
}

/** Intercepts every write to files, secrets, key-value entries and databases that are opened afterwards. */
export function installFaultInjector(services: TestServices): FaultInjector {
  let fault: { mode: FaultMode; remainingCount: number } | null = null;

  function intercept<T extends object>(target: T, methodName: keyof T, isWrite = (_argument: string) => true) {
    const method = target[methodName] as (...parameters: unknown[]) => Promise<unknown>;
    target[methodName] = (async (...parameters: [string]) => {
      if (fault && isWrite(parameters[0])) {
        fault.remainingCount -= 1;
        const isFailing = fault.mode === 'termination' ? fault.remainingCount < 0 : fault.remainingCount === -1;
        if (isFailing) throw new Error(`Injected ${fault.mode} in ${String(methodName)}`);
      }
      return method(...parameters);
    }) as T[keyof T];
  }

  intercept(services.fileStore, 'writeFile');
  intercept(services.fileStore, 'deleteFile');
  intercept(services.secretStore, 'setSecret');
  intercept(services.keyValueStore, 'setItem');
  const { openDatabase } = services.databaseStorage;
  services.databaseStorage.openDatabase = async (name, keyHex) => {
    const connection = await openDatabase(name, keyHex);
    intercept(connection, 'executeScript');
    intercept(connection, 'executeQuery', (sql) => !/^\s*(SELECT|PRAGMA)/i.test(sql));
    return connection;
  };

  return {
    arm(mode, writeIndex) {
      fault = { mode, remainingCount: writeIndex };
    },
    disarm() {
      const hasOccurred = fault.remainingCount < 0;
      fault = null;
      return hasOccurred;
    },
  };
}

/** Calls `runScenario` with each write index until it reports that no fault occurred. Returns the count of faults. */
export async function runForEachWrite(runScenario: (writeIndex: number) => Promise<boolean>): Promise<number> {
  let writeIndex = 0;
  while (await runScenario(writeIndex)) writeIndex += 1;
  return writeIndex;
}
