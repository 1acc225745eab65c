import type { PanelProps } from './controls';

export function LockPanel(_props: PanelProps): null {
  return null;
}
