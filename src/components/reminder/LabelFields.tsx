import type { ReactElement } from 'react';

import { sortByOrder } from '../../domain/list';
import { useAppState } from '../../hooks/useAppState';
import type { Expansion } from '../../hooks/useExpandedField';
import { useListOptions } from '../../hooks/useListOptions';
import { useLocalizer } from '../../hooks/useLocalizer';
import { getCategoryName } from '../../i18n/recordNames';
import { ChipGroup, type ChipOption } from '../ChipGroup';
import { FieldRow } from '../FieldRow';

interface LabelFieldProps<T> extends Expansion {
  value: T;
  onChange: (value: T) => void;
}

export function ListField({ value, onChange, ...expansion }: LabelFieldProps<string>): ReactElement {
  const { t } = useLocalizer();
  const options = useListOptions();
  return (
    <FieldRow
      icon="list-outline"
      label={t('editor.list')}
      value={options.find((option) => option.value === value)?.label}
      {...expansion}
    >
      <ChipGroup label={t('editor.list')} options={options} value={value} onChange={onChange} />
    </FieldRow>
  );
}

export function CategoryField({ value, onChange, ...expansion }: LabelFieldProps<string | null>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const categories = useAppState((state) => state.categories);
  const options: ChipOption<string | null>[] = sortByOrder(categories.values()).map((category) => ({
    value: category.id,
    label: getCategoryName(localizer, category),
    icon: `${category.icon}-outline`,
  }));
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <FieldRow
      icon="pricetag-outline"
      label={t('editor.category')}
      value={selectedLabel ?? t('common.none')}
      isValueMuted={!selectedLabel}
      {...expansion}
    >
      <ChipGroup
        label={t('editor.category')}
        options={[{ value: null, label: t('common.none') }, ...options]}
        value={value}
        onChange={onChange}
      />
    </FieldRow>
  );
}
