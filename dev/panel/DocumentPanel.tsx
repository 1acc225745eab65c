import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelSection, Select, Toggle, type PanelProps } from './controls';
import { DEVELOPMENT_DOCUMENTS } from '../../test/contractDocuments/developmentDocuments';
import { READER_MODES } from '../../test/fakes/fakeDocumentReader';

const CUSTOM_SAMPLE = 'own text';

export function DocumentPanel({ environment }: PanelProps): ReactElement {
  const { documentReader, mailComposer } = environment.fakes;
  const { text, mode } = useStore(documentReader.state);
  const { hasAccount, lastDraft } = useStore(mailComposer.state);

  function selectSample(sampleName: string): void {
    documentReader.state.setState({ text: DEVELOPMENT_DOCUMENTS.find(({ name }) => name === sampleName)?.text ?? '' });
  }

  return (
    <PanelSection title="Contract documents and mail">
      <p>Any picked PDF or photo reads as this text.</p>
      <Select
        label="Sample"
        options={[...DEVELOPMENT_DOCUMENTS.map(({ name }) => name), CUSTOM_SAMPLE]}
        value={DEVELOPMENT_DOCUMENTS.find((sample) => sample.text === text)?.name ?? CUSTOM_SAMPLE}
        onChange={selectSample}
      />
      <textarea
        aria-label="Document text"
        rows={8}
        style={{ width: '100%' }}
        value={text}
        onChange={({ target }) => documentReader.state.setState({ text: target.value })}
      />
      <Select
        label="Reader"
        options={READER_MODES}
        value={mode}
        onChange={(newMode) => documentReader.state.setState({ mode: newMode })}
      />
      <Toggle
        label="Mail account"
        isOn={hasAccount}
        onChange={(isOn) => mailComposer.state.setState({ hasAccount: isOn })}
      />
      {lastDraft && (
        <pre style={{ whiteSpace: 'pre-wrap' }}>
          {`To: ${lastDraft.recipient}\nSubject: ${lastDraft.subject}\n\n${lastDraft.body}`}
        </pre>
      )}
    </PanelSection>
  );
}
