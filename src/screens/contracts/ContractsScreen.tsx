import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { ContractRow } from './overview/ContractRow';
import { LockedState } from './overview/LockedState';
import { TotalsCard } from './overview/TotalsCard';
import { ReadOnlyBanner } from './ReadOnlyBanner';
import { EmptyState } from '../../components/EmptyState';
import { SectionCardList } from '../../components/SectionCardList';
import { TabScreen } from '../../components/TabScreen';
import { computeTotals, CONTRACT_GROUPS, listContractEntries } from '../../domain/contract/contractOverview';
import { useAppState, useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlusGate } from '../../hooks/usePlusGate';

const GROUP_TONES = { soon: 'overdue', running: 'later', ending: 'next7Days', ended: 'later' } as const;

export function ContractsScreen(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const today = useToday();
  const reminders = useAppState((state) => state.reminders);
  const { access, runWithPlus } = usePlusGate('contracts');
  const entries = useMemo(() => listContractEntries(reminders.values(), today), [reminders, today]);
  const totals = useMemo(() => computeTotals(entries), [entries]);
  const sections = CONTRACT_GROUPS.map((group) => ({
    key: group,
    title: t(`contracts.groups.${group}`),
    tone: GROUP_TONES[group],
    items: entries.filter((entry) => entry.group === group),
  }));
  const runningCount = entries.filter(({ group }) => group !== 'ended').length;
  const addContract = (): void => runWithPlus(() => navigation.navigate('ContractEditor'));

  const header = (
    <>
      {entries.length > 0 && <ReadOnlyBanner />}
      {totals.length > 0 && <TotalsCard totals={totals} />}
    </>
  );
  const emptyState =
    access === 'available' ? (
      <EmptyState
        icon="document-text-outline"
        title={t('contracts.empty.title')}
        message={t('contracts.empty.message')}
        action={{ label: t('contracts.empty.action'), onPress: addContract }}
      />
    ) : (
      <LockedState onUnlock={addContract} />
    );

  return (
    <TabScreen
      title={t('common.tabs.Contracts')}
      subtitle={runningCount > 0 ? t('contracts.runningCount', { count: runningCount }) : undefined}
    >
      <SectionCardList
        sections={sections}
        getKey={({ reminder }) => reminder.id}
        renderItem={(entry) => <ContractRow entry={entry} />}
        header={header}
        emptyState={emptyState}
      />
    </TabScreen>
  );
}
