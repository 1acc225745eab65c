import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { FakeTimePicker } from './fakes/FakeTimePicker';
import { startTestApp, type TestApp, type TestOptions } from './testApp';
import { App } from '../src/App';

/** Runs `action`, then lets commands, subscribers and rendering settle. */
export async function runAndSettle<T>(action: () => T | Promise<T>): Promise<T> {
  let result;
  await act(async () => {
    result = await action();
    await new Promise((resolve) => setTimeout(resolve));
  });
  return result;
}

/** Renders the real screens on a started app. Seed data between `startTestApp` and this call. */
export async function renderScreens(app: TestApp): Promise<TestApp> {
  app.services.TimePicker = FakeTimePicker;
  render(<App services={app.services} />);
  await runAndSettle(() => undefined);
  await runAndSettle(app.refresh);
  return app;
}

export async function renderApp(options?: TestOptions): Promise<TestApp> {
  return renderScreens(await startTestApp(options));
}

export async function press(role: string, name: string | RegExp) {
  const element = await screen.findByRole(role, { name });
  await runAndSettle(() => fireEvent.press(element));
}

export function pressButton(name: string | RegExp) {
  return press('button', name);
}

export async function typeText(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(input, text));
}

export async function toggleSwitch(name: string | RegExp) {
  const control = await screen.findByLabelText(name);
  await runAndSettle(() => fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on)));
}
