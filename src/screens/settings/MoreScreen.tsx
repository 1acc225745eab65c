import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CardRow } from '../../components/CardRow';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { SectionCard } from '../../components/SectionCard';
import { TabScreen } from '../../components/TabScreen';
import { Text } from '../../components/Text';
import { countByState } from '../../domain/reminder';
import { useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { layout, spacing, useTheme, type ToneName } from '../../theme';

interface MenuRowProps {
  icon: IconName;
  tone: ToneName;
  title: string;
  count?: number;
  route:
    'Lists' | 'Categories' | 'TemplatePicker' | 'JoinList' | 'Paused' | 'Archive' | 'Trash' | 'Appearance' | 'Settings';
}

function MenuRow({ icon, tone, title, count, route }: MenuRowProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <CardRow
      title={title}
      aria-label={count ? `${title}, ${count}` : title}
      onPress={() => navigation.navigate(route)}
      style={styles.row}
      leading={<IconTile icon={icon} tone={tone} size={34} />}
      trailing={
        <>
          {Boolean(count) && <Text color="textSecondary">{count}</Text>}
          <Icon name="chevron-forward" size={18} color={colors.outline} />
        </>
      }
    />
  );
}

export function MoreScreen(): ReactElement {
  const { t } = useLocalizer();
  const reminders = useAppState((state) => state.reminders);
  const counts = useMemo(() => countByState(reminders.values()), [reminders]);
  return (
    <TabScreen title={t('common.tabs.More')} subtitle={t('settings.more.subtitle')}>
      <ScrollView contentContainerStyle={styles.content}>
        <SectionCard title={t('settings.more.organize')} tone="today">
          <MenuRow icon="list-outline" tone="green" title={t('settings.more.lists')} route="Lists" />
          <MenuRow icon="pricetag-outline" tone="blue" title={t('settings.more.categories')} route="Categories" />
          <MenuRow icon="grid-outline" tone="violet" title={t('settings.more.templates')} route="TemplatePicker" />
          <MenuRow icon="people-outline" tone="pink" title={t('settings.more.joinList')} route="JoinList" />
        </SectionCard>
        <SectionCard title={t('settings.more.putAway')} tone="later">
          <MenuRow
            icon="pause-outline"
            tone="amber"
            title={t('settings.more.paused')}
            count={counts.paused}
            route="Paused"
          />
          <MenuRow
            icon="archive-outline"
            tone="teal"
            title={t('settings.more.archive')}
            count={counts.archived}
            route="Archive"
          />
          <MenuRow
            icon="trash-outline"
            tone="red"
            title={t('settings.more.trash')}
            count={counts.trashed}
            route="Trash"
          />
        </SectionCard>
        <SectionCard title={t('settings.more.app')} tone="later">
          <MenuRow icon="color-palette-outline" tone="brand" title={t('settings.appearance')} route="Appearance" />
          <MenuRow icon="settings-outline" tone="gray" title={t('settings.title')} route="Settings" />
        </SectionCard>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: layout.cardGap,
    paddingHorizontal: layout.cardInset,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
  row: { minHeight: 52, paddingVertical: spacing.md },
});
