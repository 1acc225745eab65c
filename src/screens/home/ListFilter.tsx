import type { ReactElement } from 'react';

import { FilterChips } from '../../components/FilterChips';
import { useListOptions } from '../../hooks/useListOptions';
import { useLocalizer } from '../../hooks/useLocalizer';

interface ListFilterProps {
  /** `null` selects all lists. */
  listId: string | null;
  onChange: (listId: string | null) => void;
}

/** Hidden while there is only one list. */
export function ListFilter({ listId, onChange }: ListFilterProps): ReactElement | null {
  const { t } = useLocalizer();
  const listOptions = useListOptions();
  if (listOptions.length < 2) return null;
  const options = [{ value: null, label: t('home.allLists') }, ...listOptions];
  return <FilterChips label={t('editor.list')} options={options} value={listId} onChange={onChange} />;
}
