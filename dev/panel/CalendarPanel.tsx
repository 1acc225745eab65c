import type { PanelProps } from './controls';

export function CalendarPanel(_props: PanelProps): null {
  return null;
}
