import type { PanelProps } from './controls';

export function SyncPanel(_props: PanelProps): null {
  return null;
}
