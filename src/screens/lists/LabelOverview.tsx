import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { CardRow } from '../../components/CardRow';
import { EmptyState } from '../../components/EmptyState';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { SectionCard } from '../../components/SectionCard';
import { StackScreen } from '../../components/StackScreen';
import type { LabelColor } from '../../domain/list';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { duration, layout, spacing, useTheme } from '../../theme';

export interface LabelItem {
  id: string;
  name: string;
  subtitle: string;
  icon: IconName;
  color: LabelColor;
}

interface LabelOverviewProps {
  kind: 'list' | 'category';
  items: readonly LabelItem[];
  onAdd: () => void;
  onEdit: (id: string) => void;
  onMove: (id: string, offset: number) => void;
}

/** The screen of all lists or all categories, with a mode for reordering them. */
export function LabelOverview({ kind, items, onAdd, onEdit, onMove }: LabelOverviewProps): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const [isReordering, setIsReordering] = useState(false);

  function moveItem(id: string, offset: number): void {
    haptics.playSelection();
    onMove(id, offset);
  }

  function renderItem({ id, name, subtitle, icon, color }: LabelItem, index: number): ReactElement {
    return (
      <Animated.View key={id} layout={LinearTransition.duration(duration.normal)} style={styles.item}>
        <CardRow
          title={name}
          subtitle={subtitle}
          aria-label={`${name}, ${subtitle}`}
          onPress={() => onEdit(id)}
          style={[styles.row, isReordering && styles.rowBeforeButtons]}
          leading={<IconTile icon={icon} tone={color} />}
          trailing={!isReordering && <Icon name="chevron-forward" size={18} color={colors.outline} />}
        />
        {isReordering && (
          <View style={styles.moveButtons}>
            <IconButton
              icon="arrow-up"
              size={22}
              label={t('lists.moveUp', { name })}
              disabled={index === 0}
              onPress={() => moveItem(id, -1)}
            />
            <IconButton
              icon="arrow-down"
              size={22}
              label={t('lists.moveDown', { name })}
              disabled={index === items.length - 1}
              onPress={() => moveItem(id, 1)}
            />
          </View>
        )}
      </Animated.View>
    );
  }

  const reorderButton = items.length > 1 && (
    <Button
      variant="plain"
      label={t(isReordering ? 'lists.reorderDone' : 'lists.reorder')}
      onPress={() => setIsReordering(!isReordering)}
    />
  );

  return (
    <StackScreen
      variant="cards"
      title={t(`lists.${kind}.title`)}
      subtitle={t(`lists.${kind}.subtitle`)}
      actions={reorderButton}
      footer={<Button icon="add" label={t(`lists.${kind}.add`)} onPress={onAdd} />}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {items.length > 0 ? (
          <SectionCard title={t(`lists.${kind}.section`)} tone="today" count={items.length}>
            {items.map(renderItem)}
          </SectionCard>
        ) : (
          <EmptyState
            icon="pricetag-outline"
            title={t('lists.category.emptyTitle')}
            message={t('lists.category.emptyMessage')}
          />
        )}
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: layout.cardInset, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  item: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  rowBeforeButtons: { paddingRight: 0 },
  moveButtons: { flexDirection: 'row', paddingRight: spacing.xs },
});
