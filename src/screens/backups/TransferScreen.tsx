import { useState, type ReactElement } from 'react';

import { ExportPanel } from './ExportPanel';
import { ImportPanel } from './ImportPanel';
import { selectHasItems } from './selectHasItems';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackScreen } from '../../components/StackScreen';
import { useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { ScreenProps } from '../../navigation/routes';

const DIRECTIONS = ['export', 'import'] as const;

export function TransferScreen({ navigation }: ScreenProps<'Transfer'>): ReactElement {
  const { t } = useLocalizer();
  const hasItems = useAppState(selectHasItems);
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>(hasItems ? 'export' : 'import');
  const [isBusy, setIsBusy] = useState(false);

  return (
    <StackScreen title={t('backups.transfer.title')} subtitle={t('backups.transfer.subtitle')}>
      <SegmentedControl
        label={t('backups.transfer.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`backups.transfer.${value}`) }))}
        value={direction}
        onChange={(value) => !isBusy && setDirection(value)}
      />
      {direction === 'export' ? (
        <ExportPanel onBusyChange={setIsBusy} />
      ) : (
        <ImportPanel onBusyChange={setIsBusy} onFinish={() => navigation.popTo('Tabs', { screen: 'Home' })} />
      )}
    </StackScreen>
  );
}
