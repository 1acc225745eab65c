import type { ReactElement } from 'react';

import { InactiveScreen } from './InactiveScreen';

export function ArchiveScreen(): ReactElement {
  return <InactiveScreen state="archived" />;
}
