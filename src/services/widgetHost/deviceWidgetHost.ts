import type { WidgetHost } from './widgetHost';

export function createDeviceWidgetHost(): WidgetHost {
  throw new Error('createDeviceWidgetHost is not implemented');
}
