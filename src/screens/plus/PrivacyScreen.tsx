import type { ReactElement } from 'react';

import { StatementSection } from './StatementSection';
import type { IconName } from '../../components/Icon';
import { StackScreen } from '../../components/StackScreen';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';

const TOPIC_ICONS = {
  storage: 'lock-closed-outline',
  notifications: 'notifications-outline',
  recognition: 'mic-outline',
  sharing: 'people-outline',
  iCloud: 'cloud-outline',
  exports: 'share-outline',
  deletion: 'trash-outline',
} satisfies Record<string, IconName>;

const TOPICS = Object.keys(TOPIC_ICONS) as (keyof typeof TOPIC_ICONS)[];

export function PrivacyScreen(): ReactElement {
  const { t } = useLocalizer();
  const { storeId } = useServices().billing;
  return (
    <StackScreen title={t('plus.privacy.title')} subtitle={t('plus.privacy.subtitle')}>
      {TOPICS.filter((topic) => topic !== 'iCloud' || storeId === 'appStore').map((topic) => (
        <StatementSection
          key={topic}
          icon={TOPIC_ICONS[topic]}
          title={t(`plus.privacy.${topic}.title`)}
          text={t(`plus.privacy.${topic}.text`)}
        />
      ))}
      <StatementSection
        icon="card-outline"
        title={t('plus.privacy.purchases.title')}
        text={t(`plus.privacy.purchases.${storeId}`)}
      />
    </StackScreen>
  );
}
