import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import { EmptyState } from '../EmptyState';
import { StackScreen } from '../StackScreen';

/** For a link or an open screen whose reminder was deleted permanently. */
export function MissingReminderScreen(): ReactElement {
  const { t } = useLocalizer();
  return (
    <StackScreen>
      <EmptyState icon="help-outline" title={t('detail.missingTitle')} message={t('detail.missing')} />
    </StackScreen>
  );
}
