import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelSection, Select, Toggle, type PanelProps } from './controls';
import { getActiveLocation } from '../../src/db/openDatabase';
import { deleteBrowserSecret } from '../services/browserStorage';
import { DATABASE_FAULTS, storageFaults, type StorageFaults } from '../storageFaults';

export function StoragePanel({ environment }: PanelProps): ReactElement {
  const { database, isKeyStoreLocked, isDiskFull } = useStore(storageFaults);

  async function setDatabaseFault(fault: StorageFaults['database']['fault']): Promise<void> {
    const { fileName } = await getActiveLocation(environment.services);
    storageFaults.setState({ database: { fault, fileName } });
  }

  async function deleteDatabaseKey(): Promise<void> {
    deleteBrowserSecret((await getActiveLocation(environment.services)).keyName);
    location.reload();
  }

  return (
    <PanelSection title="Storage">
      <Select
        label="Database at next launch"
        options={DATABASE_FAULTS}
        value={database.fault}
        onChange={(fault) => void setDatabaseFault(fault)}
      />
      <Toggle
        label="Key store locked"
        isOn={isKeyStoreLocked}
        onChange={(isOn) => storageFaults.setState({ isKeyStoreLocked: isOn })}
      />
      <Toggle
        label="File writes fail"
        isOn={isDiskFull}
        onChange={(isOn) => storageFaults.setState({ isDiskFull: isOn })}
      />
      <button onClick={() => location.reload()}>Relaunch</button>
      <button onClick={() => void deleteDatabaseKey()}>Lose the database key</button>
    </PanelSection>
  );
}
