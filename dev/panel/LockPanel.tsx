import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelSection, Select, type PanelProps } from './controls';
import { UNLOCK_METHODS } from '../../src/services/authenticator/authenticator';

/** Stands in for the system's biometric prompt. */
export function AuthenticationPrompt({ environment }: PanelProps): ReactElement | null {
  const { authenticator } = environment.fakes;
  const { message } = useStore(authenticator.openPrompt);
  if (message === null) return null;
  return (
    <div className="system-scrim">
      <div role="alertdialog" aria-label={message} className="system-card system-alert">
        <strong>{message}</strong>
        <p>Simulated face, fingerprint or passcode prompt</p>
        <footer>
          <button onClick={() => authenticator.answerPrompt('cancelled')}>Cancel</button>
          <button onClick={() => authenticator.answerPrompt('failed')}>Fail</button>
          <button onClick={() => authenticator.answerPrompt('success')}>Pass</button>
        </footer>
      </div>
    </div>
  );
}

export function LockPanel({ environment }: PanelProps): ReactElement {
  const { authenticator, lifecycle } = environment.fakes;
  const { method } = useStore(authenticator.state);
  return (
    <PanelSection title="App lock">
      <button onClick={() => lifecycle.setState('background')}>Leave the app</button>
      <button onClick={() => lifecycle.setState('active')}>Return to the app</button>
      <Select
        label="Unlock method"
        options={UNLOCK_METHODS}
        value={method}
        onChange={(newMethod) => authenticator.state.setState({ method: newMethod })}
      />
    </PanelSection>
  );
}
