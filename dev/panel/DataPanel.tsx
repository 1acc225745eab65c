import type { ReactElement } from 'react';

import { PanelSection, type PanelProps } from './controls';

export function DataPanel({ environment }: PanelProps): ReactElement {
  return (
    <PanelSection title="Data" isOpen>
      <button onClick={() => void environment.loadDemoData()}>Load demo data</button>
      <button onClick={() => void environment.loadDemoData(1_000)}>Load 1,000 more</button>
      <button onClick={() => void environment.clearData()}>Clear data</button>
    </PanelSection>
  );
}
