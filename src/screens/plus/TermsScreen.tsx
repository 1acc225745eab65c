import type { ReactElement } from 'react';

import { StatementSection } from './StatementSection';
import { StackScreen } from '../../components/StackScreen';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';

const TOPICS = [
  ['payment', 'card-outline'],
  ['renewal', 'repeat-outline'],
  ['trial', 'hourglass-outline'],
  ['lifetime', 'infinite-outline'],
  ['lapse', 'archive-outline'],
] as const;

export function TermsScreen(): ReactElement {
  const { t } = useLocalizer();
  const store = t(`plus.stores.${useServices().billing.storeId}`);
  return (
    <StackScreen title={t('plus.terms.title')} subtitle={t('plus.title')}>
      {TOPICS.map(([topic, icon]) => (
        <StatementSection
          key={topic}
          icon={icon}
          title={t(`plus.terms.${topic}.title`)}
          text={t(`plus.terms.${topic}.text`, { store })}
        />
      ))}
    </StackScreen>
  );
}
