import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelSection, Select, type PanelProps } from './controls';
import { MILLISECONDS_PER_DAY } from '../../src/domain/localDate';

const STEPS = {
  '+1 hour': MILLISECONDS_PER_DAY / 24,
  '+1 day': MILLISECONDS_PER_DAY,
  '+1 week': 7 * MILLISECONDS_PER_DAY,
};

export function ClockPanel({ environment }: PanelProps): ReactElement {
  const { clock } = environment.fakes;
  const { timeZoneName } = useStore(clock.state);
  const { date, time } = clock.getLocalDateTime(clock.getNow());
  const timeZoneNames = [...new Set([timeZoneName, ...Intl.supportedValuesOf('timeZone')])];
  return (
    <PanelSection title={`Clock: ${date} ${time}`} isOpen>
      {Object.entries(STEPS).map(([label, stepMs]) => (
        <button key={label} onClick={() => clock.setNow(clock.getNow() + stepMs)}>
          {label}
        </button>
      ))}
      <button onClick={() => clock.setNow(Date.now())}>Real time</button>
      <Select
        label="Time zone"
        options={timeZoneNames}
        value={timeZoneName}
        onChange={(name) => clock.state.setState({ timeZoneName: name })}
      />
    </PanelSection>
  );
}
