import type { ComponentProps, ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/StackScreen';
import { useLocalizer } from '../../hooks/useLocalizer';

/** A screen that only explains a state. */
export function NoticeScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <StackScreen>
      <EmptyState {...props} />
    </StackScreen>
  );
}

export function SharingUnavailableScreen(): ReactElement {
  const { t } = useLocalizer();
  return (
    <NoticeScreen
      icon="cloud-offline-outline"
      title={t('sharing.unavailable.title')}
      message={t('sharing.unavailable.message')}
    />
  );
}
