import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, layout, radius, spacing, type ToneName } from '../theme';
import { ListCell } from './ListCell';
import { SectionStrip } from './SectionCard';

/** Leaves the last row reachable while the undo bar is shown. */
const BOTTOM_PADDING = 88;

export interface CardSection<T> {
  key: string;
  title: string;
  tone: ToneName;
  items: readonly T[];
}

type Cell<T> = { type: 'strip'; section: CardSection<T> } | { type: 'item'; item: T; isLast: boolean };

interface SectionCardListProps<T> {
  /** Sections without items are left out. */
  sections: readonly CardSection<T>[];
  getKey: (item: T) => string;
  renderItem: (item: T) => ReactElement;
  /** Scrolls with the list and is also shown above `emptyState`. */
  header?: ReactElement;
  emptyState: ReactElement;
}

function buildCells<T>(sections: readonly CardSection<T>[]): Cell<T>[] {
  const cells: Cell<T>[] = [];
  for (const section of sections) {
    const lastIndex = section.items.length - 1;
    if (lastIndex >= 0) cells.push({ type: 'strip', section });
    section.items.forEach((item, index) => cells.push({ type: 'item', item, isLast: index === lastIndex }));
  }
  return cells;
}

/** Section cards in one virtualized list. Rows are recycled, so they must not keep state that belongs to an item. */
export function SectionCardList<T>({
  sections,
  getKey,
  renderItem,
  header,
  emptyState,
}: SectionCardListProps<T>): ReactElement {
  const styles = useStyles();
  const cells = useMemo(() => buildCells(sections), [sections]);

  function renderCell({ item: cell }: { item: Cell<T> }): ReactElement {
    if (cell.type === 'item')
      return <View style={[styles.item, cell.isLast && styles.lastItem]}>{renderItem(cell.item)}</View>;
    const { title, tone, items } = cell.section;
    return <SectionStrip title={title} tone={tone} count={items.length} />;
  }

  if (cells.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
        {header}
        {emptyState}
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={cells}
      renderItem={renderCell}
      CellRendererComponent={ListCell}
      keyExtractor={(cell) => (cell.type === 'item' ? getKey(cell.item) : cell.section.key)}
      getItemType={(cell) => cell.type}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles((colors) => ({
  content: { paddingHorizontal: layout.cardInset, paddingTop: spacing.xs, paddingBottom: BOTTOM_PADDING },
  emptyContent: { flexGrow: 1, paddingHorizontal: layout.cardInset, paddingTop: spacing.xs },
  item: { overflow: 'hidden', backgroundColor: colors.card },
  lastItem: { marginBottom: layout.cardGap, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
