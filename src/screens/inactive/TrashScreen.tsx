import type { ReactElement } from 'react';

import { InactiveScreen } from './InactiveScreen';

export function TrashScreen(): ReactElement {
  return <InactiveScreen state="trashed" />;
}
