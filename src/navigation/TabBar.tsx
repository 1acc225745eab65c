import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../components/Icon';
import { Pressable } from '../components/Pressable';
import { Text } from '../components/Text';
import { useLocalizer } from '../hooks/useLocalizer';
import { usePlusGate } from '../hooks/usePlusGate';
import { CONTENT_COLUMN, createStyles, layout, radius, spacing, useTheme } from '../theme';
import type { TabRoutes } from './routes';
import { useToastClearance } from '../hooks/useToastClearance';

const TAB_ICONS = { Home: 'checkbox', Birthdays: 'gift', Contracts: 'document-text', More: 'menu' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocalizer();
  const { runWithPlus } = usePlusGate('contracts');
  const handleLayout = useToastClearance();
  const tabNames = state.routeNames as (keyof TabRoutes)[];
  const activeTab = tabNames[state.index];

  function getAddAction(): { label: string; onPress: () => void } {
    if (activeTab === 'Birthdays')
      return { label: t('common.addBirthday'), onPress: () => navigation.navigate('PersonEditor') };
    if (activeTab === 'Contracts')
      return {
        label: t('common.addContract'),
        onPress: () => runWithPlus(() => navigation.navigate('ContractEditor')),
      };
    const listId = (state.routes[state.index]?.params as TabRoutes['Home'])?.listId;
    return {
      label: t('common.addReminder'),
      onPress: () => navigation.navigate('ReminderEditor', listId ? { initialFields: { listId } } : undefined),
    };
  }

  const addAction = getAddAction();
  return (
    <View
      onLayout={handleLayout}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.md) }]}
    >
      <View style={styles.content}>
        <View role="tablist" style={styles.tabs}>
          {tabNames.map((name, index) => {
            const isActive = name === activeTab;
            const color = isActive ? colors.text : colors.textSecondary;
            return (
              <Pressable
                key={name}
                role="tab"
                aria-selected={isActive}
                aria-label={t(`common.tabs.${name}`)}
                onPress={() => navigation.navigate(name, state.routes[index]?.params)}
                style={styles.tab}
              >
                <Icon name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={25} color={color} />
                <Text
                  variant="small"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                  style={[styles.label, isActive && styles.activeLabel, { color }]}
                >
                  {t(`common.tabs.${name}`)}
                </Text>
              </Pressable>
            );
          })}
        </View>
        <Pressable aria-label={addAction.label} onPress={addAction.onPress} pressedScale={0.9} style={styles.addButton}>
          <Icon name="add" size={32} color={colors.buttonIcon} />
        </Pressable>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.separator, backgroundColor: colors.card },
  content: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flexGrow: 1, minWidth: layout.touchTarget, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  label: { fontSize: 11.5 },
  activeLabel: { fontWeight: '700' },
  addButton: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.button,
  },
}));
