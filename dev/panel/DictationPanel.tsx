import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelSection, Select, Toggle, type PanelProps } from './controls';

const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

export function DictationPanel({ environment }: PanelProps): ReactElement {
  const { state, microphone, emitEvent } = environment.fakes.speechRecognizer;
  const { onDeviceLocales, permission } = useStore(state);
  const { languageTag } = useStore(microphone);
  const [transcript, setTranscript] = useState('Change the filter every three months');
  const isListening = languageTag !== null;
  return (
    <PanelSection title={isListening ? `Dictation: listening (${languageTag})` : 'Dictation'}>
      <label>
        Transcript
        <input value={transcript} onChange={({ target }) => setTranscript(target.value)} />
      </label>
      <button disabled={!isListening} onClick={() => emitEvent('transcript', transcript)}>
        Speak
      </button>
      <button disabled={!isListening} onClick={() => emitEvent('failed')}>
        Interrupt
      </button>
      <Select
        label="Microphone permission"
        options={PERMISSIONS}
        value={permission}
        onChange={(newPermission) => state.setState({ permission: newPermission })}
      />
      <Toggle
        label="On-device recognition"
        isOn={onDeviceLocales.length > 0}
        onChange={(isOn) => state.setState({ onDeviceLocales: isOn ? state.getInitialState().onDeviceLocales : [] })}
      />
    </PanelSection>
  );
}
