import type { PanelProps } from './controls';

export function DocumentPanel(_props: PanelProps): null {
  return null;
}
