import type { ReactElement } from 'react';

import { InactiveScreen } from './InactiveScreen';

export function PausedScreen(): ReactElement {
  return <InactiveScreen state="paused" />;
}
