import type { ReactElement } from 'react';

import { LabelOverview, type LabelItem } from './LabelOverview';
import { useReminderCounts } from './useReminderCounts';
import { moveCategory } from '../../commands/categories/changeCategories';
import { sortByOrder } from '../../domain/list';
import { useAppState } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { getCategoryName } from '../../i18n/recordNames';
import type { ScreenProps } from '../../navigation/routes';

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>): ReactElement {
  const localizer = useLocalizer();
  const { runCommand } = useCommand();
  const categories = useAppState((state) => state.categories);
  const counts = useReminderCounts('categoryId');

  const items = sortByOrder(categories.values()).map((category): LabelItem => ({
    id: category.id,
    name: getCategoryName(localizer, category),
    subtitle: localizer.t('lists.reminderCount', { count: counts.get(category.id) ?? 0 }),
    icon: `${category.icon}-outline`,
    color: category.color,
  }));

  return (
    <LabelOverview
      kind="category"
      items={items}
      onAdd={() => navigation.navigate('CategoryEditor')}
      onEdit={(categoryId) => navigation.navigate('CategoryEditor', { categoryId })}
      onMove={(categoryId, offset) => void runCommand((context) => moveCategory(context, categoryId, offset))}
    />
  );
}
