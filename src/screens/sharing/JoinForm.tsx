import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AvatarStack } from './AvatarStack';
import { MemberNameForm } from './MemberNameForm';
import { useRequest } from './useRequest';
import { useShowHome } from './useSharingActions';
import { SectionStrip } from '../../components/SectionCard';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useShowToast } from '../../hooks/useToast';
import { getListName } from '../../i18n/recordNames';
import { joinList, type InvitationPreview } from '../../sync/joinList';
import { createStyles, layout, LIMITED_FONT_SCALE, radius, spacing, useTheme } from '../../theme';

const MAX_PREVIEW_TITLES = 3;

/** Shows what the invitation leads to and asks for the member's name. */
export function JoinForm({ preview }: { preview: InvitationPreview }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const styles = useStyles();
  const { colors } = useTheme();
  const showHome = useShowHome();
  const showToast = useShowToast();
  const { isBusy, runRequest } = useRequest();
  const { members, titles, listChange } = preview;
  const ownerName = members.find(({ isOwner }) => isOwner)?.profile?.name;

  async function acceptInvitation(name: string): Promise<void> {
    const outcome = await runRequest((context) => joinList(context, preview, name));
    if (!outcome.isSuccess) return;
    showHome(outcome.value);
    showToast({ message: t('sharing.join.joined') });
  }

  return (
    <StackScreen>
      <View style={styles.header}>
        <AvatarStack members={members} size={72} borderColor={colors.canvas} />
        <Text color="textSecondary" style={styles.invitedBy}>
          {ownerName ? t('sharing.join.invitedBy', { name: ownerName }) : t('sharing.join.invited')}
        </Text>
        <Text variant="title" role="heading" maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={styles.title}>
          {getListName(localizer, listChange.record)}
        </Text>
      </View>
      {titles.length > 0 && (
        <View style={styles.card}>
          <SectionStrip title={t('sharing.join.reminders', { count: titles.length })} tone={listChange.record.color} />
          <View style={styles.titles}>
            {titles.slice(0, MAX_PREVIEW_TITLES).map((title, index) => (
              <Text key={index} variant="row" numberOfLines={1}>
                {title}
              </Text>
            ))}
            {titles.length > MAX_PREVIEW_TITLES && (
              <Text variant="caption" color="textSecondary">
                {t('sharing.join.more', { count: titles.length - MAX_PREVIEW_TITLES })}
              </Text>
            )}
          </View>
        </View>
      )}
      <MemberNameForm
        actionLabel={t('sharing.join.action')}
        actionIcon="people-outline"
        isBusy={isBusy}
        onSubmit={(name) => void acceptInvitation(name)}
      />
    </StackScreen>
  );
}

const useStyles = createStyles((colors) => ({
  header: { alignItems: 'center', marginBottom: spacing.xxl },
  invitedBy: { marginTop: spacing.lg, textAlign: 'center' },
  title: { textAlign: 'center' },
  card: { borderRadius: radius.card, backgroundColor: colors.inset },
  titles: { gap: spacing.lg, padding: layout.screenMargin },
}));
