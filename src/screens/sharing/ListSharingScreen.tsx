import type { ReactElement } from 'react';

import { NoticeScreen, SharingUnavailableScreen } from './NoticeScreen';
import { SharedList } from './SharedList';
import { StartSharing } from './StartSharing';
import { useInvitationSender, useKeepAsPrivate } from './useSharingActions';
import { useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';

export function ListSharingScreen({ route }: ScreenProps<'ListSharing'>): ReactElement {
  const { t } = useLocalizer();
  const { shareApi } = useServices();
  const list = useAppState(({ lists }) => lists.get(route.params.listId));
  const channel = useAppState(({ sync }) =>
    [...sync.channels.values()].find(({ share }) => share?.listId === route.params.listId),
  );
  const invitationSender = useInvitationSender();
  const keepAsPrivate = useKeepAsPrivate();

  if (!list) {
    return (
      <NoticeScreen
        icon="list-outline"
        title={t('sharing.missingList.title')}
        message={t('sharing.missingList.message')}
      />
    );
  }
  if (channel?.share) {
    return <SharedList list={list} channel={channel} share={channel.share} invitationSender={invitationSender} />;
  }
  const { shareId } = list;
  if (shareId !== null) {
    return (
      <NoticeScreen
        icon="phone-portrait-outline"
        title={t('sharing.otherDevice.title')}
        message={t('sharing.otherDevice.message')}
        action={{ label: t('sharing.keepPrivate'), variant: 'secondary', onPress: () => void keepAsPrivate(shareId) }}
      />
    );
  }
  if (shareApi.serverUrl === null) return <SharingUnavailableScreen />;
  return <StartSharing list={list} onShared={(newShareId) => void invitationSender.sendInvitation(newShareId)} />;
}
