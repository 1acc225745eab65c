import type { ReactElement } from 'react';

import type { ContractForm } from './useContractEditor';
import { ChipGroup, type ChipOption } from '../../../components/ChipGroup';
import { FieldRow } from '../../../components/FieldRow';
import { CONTRACT_TYPES, type ContractType } from '../../../domain/contract';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { TYPE_STYLES } from '../useContractStyle';

export function TypeField({ draft: { contractType }, changeDraft, getExpansion }: ContractForm): ReactElement {
  const { t } = useLocalizer();
  const label = t('contracts.fields.contractType');
  const options: ChipOption<ContractType | null>[] = [
    ...CONTRACT_TYPES.map((value) => ({ value, label: t(`contracts.types.${value}`), icon: TYPE_STYLES[value].icon })),
    { value: null, label: t('contracts.types.other') },
  ];
  return (
    <FieldRow
      icon={contractType ? TYPE_STYLES[contractType].icon : 'shapes-outline'}
      label={label}
      value={t(`contracts.types.${contractType ?? 'other'}`)}
      isValueMuted={!contractType}
      {...getExpansion('contractType')}
    >
      <ChipGroup
        label={label}
        options={options}
        value={contractType}
        onChange={(value) => changeDraft({ contractType: value })}
      />
    </FieldRow>
  );
}
