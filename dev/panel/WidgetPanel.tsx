import type { PanelProps } from './controls';

export function WidgetPanel(_props: PanelProps): null {
  return null;
}
