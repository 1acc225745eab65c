import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRequest } from './useRequest';
import { useConfirmation } from './useSharingActions';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { Share } from '../../domain/sharing/channel';
import type { Member } from '../../domain/sharing/member';
import { useLocalizer } from '../../hooks/useLocalizer';
import { revokeMember } from '../../sync/shareList';
import { createStyles, spacing } from '../../theme';

interface MemberRowProps {
  shareId: string;
  share: Share;
  member: Member;
}

export function MemberRow({ shareId, share, member }: MemberRowProps): ReactElement {
  const { t } = useLocalizer();
  const styles = useStyles();
  const requestConfirmation = useConfirmation();
  const { isBusy, runRequest } = useRequest();
  const name = member.profile?.name ?? null;
  const isSelf = member.id === share.memberId;
  const action = name === null ? 'revoke' : 'remove';
  const role = member.isOwner ? 'owner' : 'member';

  async function removeMember(): Promise<void> {
    const [title, message] = [t(`sharing.list.${action}Title`), t(`sharing.list.${action}Message`)];
    if (!(await requestConfirmation(title, message, t(`sharing.list.${action}`)))) return;
    await runRequest((context) => revokeMember(context, shareId, member.id));
  }

  return (
    <View style={styles.row}>
      <Avatar name={name} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="row">
            {isSelf ? t('sharing.list.you', { name: share.memberName }) : (name ?? t('sharing.list.openInvitation'))}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(name === null ? 'sharing.list.openInvitationHint' : `sharing.list.${role}`)}
          </Text>
        </View>
        {share.isOwner && !isSelf && (
          <Button
            isCompact
            variant="secondary"
            label={t(`sharing.list.${action}`)}
            accessibilityLabel={name === null ? t('sharing.list.revokeLabel') : t('sharing.list.removeLabel', { name })}
            isBusy={isBusy}
            onPress={() => void removeMember()}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1 },
}));
