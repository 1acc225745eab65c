import { useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelSection, Select, Toggle, type PanelProps } from './controls';
import type { AppContext } from '../../src/commands/appContext';
import { CLOUD_CONDITIONS } from '../../test/fakes/fakeCloudStore';
import { SHARE_API_CONDITIONS } from '../fakes/fakeShareApi';
import { openPartnerDevice, PARTNER_ACTIONS, runPartnerAction } from '../partnerDevice';

const DELAYS_MS = ['0', '2000', '10000'] as const;

function PartnerControls({ environment }: PanelProps): ReactElement {
  const partner = useRef<Promise<AppContext>>(undefined);
  const [outcome, setOutcome] = useState('');

  function runAction(label: string, action: Parameters<typeof runPartnerAction>[2]): void {
    setOutcome('');
    partner.current ??= openPartnerDevice(environment);
    partner.current
      .then((context) => runPartnerAction(context, environment, action))
      .then(
        () => setOutcome(`Finished: ${label}`),
        (error: unknown) => setOutcome(String(error)),
      );
  }

  return (
    <>
      {Object.entries(PARTNER_ACTIONS).map(([label, action]) => (
        <button key={label} onClick={() => runAction(label, action)}>
          {label}
        </button>
      ))}
      <output>{outcome}</output>
    </>
  );
}

export function SyncPanel({ environment }: PanelProps): ReactElement {
  const { network, shareApi, cloudStore } = environment.fakes;
  const { isOnline } = useStore(network.state);
  const server = useStore(shareApi.state);
  const cloud = useStore(cloudStore.state);
  const { serverUrl } = environment.services.shareApi;

  return (
    <PanelSection title="Sharing and iCloud">
      <Toggle label="Online" isOn={isOnline} onChange={(isOn) => network.state.setState({ isOnline: isOn })} />
      {serverUrl === shareApi.serverUrl ? (
        <>
          <Select
            label="Share server"
            options={SHARE_API_CONDITIONS}
            value={server.condition}
            onChange={(condition) => shareApi.state.setState({ condition })}
          />
          <Select<string>
            label="Server delay (ms)"
            options={DELAYS_MS}
            value={String(server.delayMs)}
            onChange={(delayMs) => shareApi.state.setState({ delayMs: Number(delayMs) })}
          />
        </>
      ) : (
        <p>Share server: {serverUrl}</p>
      )}
      <Select
        label="iCloud"
        options={CLOUD_CONDITIONS}
        value={cloud.condition}
        onChange={(condition) => cloudStore.state.setState({ condition })}
      />
      <button onClick={() => void environment.refreshApp()}>Refresh the app</button>
      <PartnerControls environment={environment} />
    </PanelSection>
  );
}
