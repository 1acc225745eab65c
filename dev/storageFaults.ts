import { createStore } from 'zustand/vanilla';

import { persistState } from './persistState';

export const DATABASE_FAULTS = ['none', 'damaged', 'newer version'] as const;

export interface StorageFaults {
  /** Applies to the database that was in use when it was set, so that a recovery ends it. */
  database: { fault: (typeof DATABASE_FAULTS)[number]; fileName: string };
  isKeyStoreLocked: boolean;
  isDiskFull: boolean;
}

export const storageFaults = createStore<StorageFaults>(() => ({
  database: { fault: 'none', fileName: '' },
  isKeyStoreLocked: false,
  isDiskFull: false,
}));

persistState('storageFaults', storageFaults);
