import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChannelStatus } from './ChannelStatus';
import { MemberRow } from './MemberRow';
import { useRequest } from './useRequest';
import { useConfirmation, useKeepAsPrivate, useShowHome, type InvitationSender } from './useSharingActions';
import { acceptsNewReminders } from '../../commands/sharing/listAccess';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import type { List } from '../../domain/list';
import type { Share } from '../../domain/sharing/channel';
import { useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlusGate } from '../../hooks/usePlusGate';
import { useShowToast } from '../../hooks/useToast';
import { getListName } from '../../i18n/recordNames';
import { getSyncStatus, type ChannelState } from '../../store/syncState';
import { leaveList, stopSharing } from '../../sync/shareList';
import { spacing } from '../../theme';

/** Stops sharing for the owner, and leaves the list for a member. */
function EndSharingButton({ shareId, isOwner }: { shareId: string; isOwner: boolean }): ReactElement {
  const { t } = useLocalizer();
  const requestConfirmation = useConfirmation();
  const showHome = useShowHome();
  const showToast = useShowToast();
  const { isBusy, runRequest } = useRequest();
  const action = isOwner ? 'stop' : 'leave';
  const label = t(`sharing.list.${action}`);

  async function endSharing(): Promise<void> {
    if (!(await requestConfirmation(t(`sharing.list.${action}Title`), t(`sharing.list.${action}Message`), label)))
      return;
    const { isSuccess } = await runRequest((context) => (isOwner ? stopSharing : leaveList)(context, shareId));
    if (!isSuccess) return;
    showHome(null);
    showToast({ message: t(isOwner ? 'sharing.keptPrivate' : 'sharing.list.left') });
  }

  return (
    <Button variant="destructive" label={label} isBusy={isBusy} onPress={() => void endSharing()} style={styles.end} />
  );
}

interface SharedListProps {
  list: List;
  channel: ChannelState;
  share: Share;
  invitationSender: InvitationSender;
}

export function SharedList({ list, channel, share, invitationSender }: SharedListProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { runWithPlus } = usePlusGate('sharing');
  const keepAsPrivate = useKeepAsPrivate();
  const isLapsed = useAppState((state) => !acceptsNewReminders(state, list.id));
  const heading = { title: getListName(localizer, list), subtitle: t('sharing.list.subtitle') };

  if (getSyncStatus(channel) === 'accessLost') {
    return (
      <StackScreen {...heading}>
        <ChannelStatus channel={channel}>
          <Button label={t('sharing.keepPrivate')} onPress={() => void keepAsPrivate(channel.id)} />
        </ChannelStatus>
        <EndSharingButton shareId={channel.id} isOwner={share.isOwner} />
      </StackScreen>
    );
  }

  const inviteButton = share.isOwner && (
    <Button
      icon="person-add-outline"
      label={t('sharing.list.invite')}
      isBusy={invitationSender.isBusy}
      onPress={() => runWithPlus(() => void invitationSender.sendInvitation(channel.id))}
    />
  );

  return (
    <StackScreen {...heading} footer={inviteButton}>
      <ChannelStatus channel={channel} />
      {isLapsed && (
        <Banner
          icon="lock-closed-outline"
          title={t('sharing.list.lapsedTitle')}
          message={t(share.isOwner ? 'sharing.list.lapsedOwner' : 'sharing.list.lapsedMember')}
        />
      )}
      <Section title={t('sharing.list.members')}>
        {share.members.map((member) => (
          <MemberRow key={member.id} shareId={channel.id} share={share} member={member} />
        ))}
      </Section>
      {share.isOwner && (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t('sharing.list.inviteHint')}
        </Text>
      )}
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {t('sharing.list.personalHint')}
      </Text>
      <EndSharingButton shareId={channel.id} isOwner={share.isOwner} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.lg },
  end: { marginTop: spacing.xxl },
});
