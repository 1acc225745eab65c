import type { PanelProps } from './controls';

export function StoragePanel(_props: PanelProps): null {
  return null;
}
