import type { WidgetHost } from '../../src/services/widgetHost/widgetHost';

export type FakeWidgetHost = WidgetHost;

export function createFakeWidgetHost(): FakeWidgetHost {
  return {};
}
