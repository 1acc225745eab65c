import { useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { PanelSection, Toggle, type PanelProps } from './controls';
import { ADD_URL } from '../../src/domain/appLink';
import { WIDGET_SIZES } from '../../src/domain/widget';
import { WidgetPreview } from '../../src/screens/widgets/WidgetPreview';
import {
  askAssistantToAdd,
  askAssistantWhatIsDue,
  readWidgetContent,
  tickWidgetItem,
} from '../../test/fakes/homeScreen';

const WALLPAPER = { display: 'grid', gap: 12, padding: 12, borderRadius: 28, background: '#8a948f' };

interface ControlProps extends PanelProps {
  /** Called after an entry was added to the action queue. */
  onQueued: () => void;
}

function HomeScreenWidgets({ environment: { fakes }, onQueued }: ControlProps): ReactElement | null {
  useStore(fakes.widgetHost.state);
  useStore(fakes.actionQueue.state);
  useStore(fakes.clock.state);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const snapshot = fakes.widgetHost.getSnapshot();
  if (!snapshot) return null;
  return (
    <div style={WALLPAPER}>
      {WIDGET_SIZES.map((size) => (
        <WidgetPreview
          key={size}
          snapshot={snapshot}
          content={readWidgetContent(fakes)}
          size={size}
          colorScheme={colorScheme}
          onTick={(item) => void tickWidgetItem(fakes, item).then(onQueued)}
          onOpenUrl={fakes.links.emitUrl}
        />
      ))}
    </div>
  );
}

function AssistantControls({ environment: { fakes }, onQueued }: ControlProps): ReactElement {
  const [text, setText] = useState('Oil the bike chain every 4 weeks');
  const [answer, setAnswer] = useState('');
  return (
    <>
      <label>
        Spoken text
        <input value={text} onChange={({ target }) => setText(target.value)} />
      </label>
      <button onClick={() => void askAssistantToAdd(fakes, text).then(setAnswer).then(onQueued)}>
        Assistant: add reminder
      </button>
      <button onClick={() => setAnswer(askAssistantWhatIsDue(fakes))}>Assistant: what is due</button>
      <p role="status">{answer}</p>
    </>
  );
}

export function WidgetPanel({ environment }: PanelProps): ReactElement {
  const { links, quickActions } = environment.fakes;
  const [isQueueHeld, setIsQueueHeld] = useState(false);
  const [url, setUrl] = useState(`${ADD_URL}?title=Filter`);

  function applyQueue(): void {
    if (!isQueueHeld) void environment.refreshApp();
  }

  function changeQueueHold(isHeld: boolean): void {
    setIsQueueHeld(isHeld);
    if (!isHeld) void environment.refreshApp();
  }

  return (
    <PanelSection title="Widgets, links and assistant">
      <HomeScreenWidgets environment={environment} onQueued={applyQueue} />
      <Toggle label="Leave actions in the queue" isOn={isQueueHeld} onChange={changeQueueHold} />
      <AssistantControls environment={environment} onQueued={applyQueue} />
      <label>
        Link
        <input value={url} onChange={({ target }) => setUrl(target.value)} />
      </label>
      <button onClick={() => links.emitUrl(url)}>Open link</button>
      <button onClick={() => quickActions.selectAddAction()}>Quick action</button>
    </PanelSection>
  );
}
