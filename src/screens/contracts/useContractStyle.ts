import { useCallback } from 'react';

import type { IconName } from '../../components/Icon';
import type { ContractType } from '../../domain/contract';
import type { ContractReminder } from '../../domain/contract/contractStatus';
import type { LabelColor } from '../../domain/list';
import { useAppState } from '../../hooks/useAppState';

interface ContractStyle {
  icon: IconName;
  color: LabelColor;
}

export const TYPE_STYLES: Record<ContractType, ContractStyle> = {
  mobile: { icon: 'phone-portrait-outline', color: 'violet' },
  internet: { icon: 'wifi-outline', color: 'blue' },
  energy: { icon: 'flash-outline', color: 'amber' },
  insurance: { icon: 'shield-checkmark-outline', color: 'green' },
  gym: { icon: 'barbell-outline', color: 'red' },
  media: { icon: 'tv-outline', color: 'pink' },
  housing: { icon: 'home-outline', color: 'orange' },
  travel: { icon: 'train-outline', color: 'teal' },
};

const DEFAULT_STYLE: ContractStyle = { icon: 'document-text-outline', color: 'gray' };

/** Returns a function that gives a contract the style of its type, else of its category. */
export function useContractStyle(): (reminder: ContractReminder) => ContractStyle {
  const categories = useAppState((state) => state.categories);
  return useCallback(
    ({ contract, categoryId }) => {
      if (contract.contractType) return TYPE_STYLES[contract.contractType];
      const category = categories.get(categoryId ?? '');
      return category ? { icon: `${category.icon}-outline`, color: category.color } : DEFAULT_STYLE;
    },
    [categories],
  );
}
