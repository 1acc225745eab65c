import type { PanelProps } from './controls';

export function DictationPanel(_props: PanelProps): null {
  return null;
}
