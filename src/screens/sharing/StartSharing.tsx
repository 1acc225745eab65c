import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberNameForm } from './MemberNameForm';
import { useRequest } from './useRequest';
import { PlusBadge } from '../../components/Badge';
import { FeatureRow } from '../../components/FeatureRow';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import type { List } from '../../domain/list';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlusGate } from '../../hooks/usePlusGate';
import { getListName } from '../../i18n/recordNames';
import { startSharing } from '../../sync/shareList';
import { LIMITED_FONT_SCALE, spacing, useTheme } from '../../theme';

interface StartSharingProps {
  list: List;
  onShared: (shareId: string) => void;
}

export function StartSharing({ list, onShared }: StartSharingProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { colors } = useTheme();
  const { access, runWithPlus } = usePlusGate('sharing');
  const { isBusy, runRequest } = useRequest();

  async function shareList(name: string): Promise<void> {
    const outcome = await runRequest((context) => startSharing(context, list.id, name));
    if (outcome.isSuccess) onShared(outcome.value);
  }

  return (
    <StackScreen>
      <View style={styles.header}>
        <ProgressRing progress={0.72} size={96} strokeWidth={9} color={colors.labels[list.color]}>
          <Icon name="people-outline" size={38} />
        </ProgressRing>
        <Text variant="title" role="heading" maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={styles.title}>
          {t('sharing.start.title', { name: getListName(localizer, list) })}
        </Text>
        {access !== 'available' && <PlusBadge />}
      </View>
      <FeatureRow
        icon="checkmark-done-outline"
        tone="green"
        title={t('sharing.start.together')}
        hint={t('sharing.start.togetherHint')}
      />
      <FeatureRow icon="gift-outline" tone="pink" title={t('sharing.start.free')} hint={t('sharing.start.freeHint')} />
      <FeatureRow
        icon="lock-closed-outline"
        tone="blue"
        title={t('sharing.start.encrypted')}
        hint={t('sharing.start.encryptedHint')}
      />
      <MemberNameForm
        actionLabel={t('sharing.start.action')}
        actionIcon="share-outline"
        isBusy={isBusy}
        onSubmit={(name) => runWithPlus(() => void shareList(name))}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.lg, marginBottom: spacing.xl },
  title: { textAlign: 'center' },
});
