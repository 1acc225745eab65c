import type { Localizer } from './localizer';
import { isBuiltInCategoryId, type Category } from '../domain/category';
import type { List } from '../domain/list';

export function getListName({ t }: Localizer, list: List): string {
  return list.name ?? t('common.defaultList');
}

export function getCategoryName({ t }: Localizer, { id, name }: Category): string {
  return name ?? (isBuiltInCategoryId(id) ? t(`common.categories.${id}`) : '');
}
