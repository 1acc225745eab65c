import { sortByOrder } from '../domain/list';
import { getListName } from '../i18n/recordNames';
import { useTheme } from '../theme';
import { useAppState } from './useAppState';
import { useLocalizer } from './useLocalizer';

export interface ListOption {
  value: string;
  label: string;
  dotColor: string;
  icon?: 'people-outline';
}

/** The lists in the user's order, as chip options. */
export function useListOptions(): ListOption[] {
  const localizer = useLocalizer();
  const { colors } = useTheme();
  const lists = useAppState((state) => state.lists);
  return sortByOrder(lists.values()).map((list) => ({
    value: list.id,
    label: getListName(localizer, list),
    dotColor: colors.labels[list.color],
    icon: list.shareId ? 'people-outline' : undefined,
  }));
}
