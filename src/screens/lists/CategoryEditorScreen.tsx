import { useState, type ReactElement } from 'react';

import { LabelEditor, type DeletionTarget, type LabelDeletion } from './LabelEditor';
import { ColorPicker, IconPicker } from './LabelPickers';
import { useReminderCounts } from './useReminderCounts';
import { deleteCategory, saveCategory, type CategoryDraft } from '../../commands/categories/changeCategories';
import { findLabelNameError } from '../../commands/lists/labelName';
import type { Category } from '../../domain/category';
import { isDeepEqual } from '../../domain/difference';
import { suggestLabelColor } from '../../domain/label';
import { sortByOrder } from '../../domain/list';
import { useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { getCategoryName } from '../../i18n/recordNames';
import type { ScreenProps } from '../../navigation/routes';

function useCategoryDeletion(category: Category | undefined, categories: Category[]): LabelDeletion | undefined {
  const localizer = useLocalizer();
  const { t } = localizer;
  const counts = useReminderCounts('categoryId');
  if (!category) return undefined;

  const categoryTargets = categories
    .filter(({ id }) => id !== category.id)
    .map((target): DeletionTarget => ({
      id: target.id,
      icon: `${target.icon}-outline`,
      label: t('lists.moveTo', { name: getCategoryName(localizer, target) }),
    }));
  return {
    reminderCount: counts.get(category.id) ?? 0,
    targets: [{ id: null, icon: 'remove-circle-outline', label: t('lists.category.keepContents') }, ...categoryTargets],
    deleteLabel: (context, targetId) => deleteCategory(context, category.id, targetId),
  };
}

export function CategoryEditorScreen({ route }: ScreenProps<'CategoryEditor'>): ReactElement {
  const categoryId = route.params?.categoryId;
  const localizer = useLocalizer();
  const categories = sortByOrder(useAppState((state) => state.categories).values());
  const category = categories.find(({ id }) => id === categoryId);
  const getName = (other: Category): string => getCategoryName(localizer, other);
  const [initialDraft] = useState<CategoryDraft>(() =>
    category
      ? { name: getName(category), color: category.color, icon: category.icon }
      : { name: '', color: suggestLabelColor(categories), icon: 'pricetag' },
  );
  const [draft, setDraft] = useState(initialDraft);
  const deletion = useCategoryDeletion(category, categories);

  return (
    <LabelEditor
      {...draft}
      kind="category"
      icon={`${draft.icon}-outline`}
      nameError={findLabelNameError({ name: draft.name, current: category, labels: categories, getName })}
      isNew={!categoryId}
      hasChanges={!isDeepEqual(draft, initialDraft)}
      onChangeName={(name) => setDraft({ ...draft, name })}
      saveLabel={(context) => saveCategory(context, draft, categoryId)}
      deletion={deletion}
    >
      <ColorPicker value={draft.color} onChange={(color) => setDraft({ ...draft, color })} />
      <IconPicker value={draft.icon} color={draft.color} onChange={(icon) => setDraft({ ...draft, icon })} />
    </LabelEditor>
  );
}
