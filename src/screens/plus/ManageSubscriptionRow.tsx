import type { ReactElement } from 'react';

import { FieldRow } from '../../components/FieldRow';
import { useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useToast';

/** Opens the store's subscription page. Renders nothing without a subscription. */
export function ManageSubscriptionRow(): ReactElement | null {
  const { t } = useLocalizer();
  const { billing, logger } = useServices();
  const showToast = useShowToast();
  const plan = useAppState((state) => state.settings.plusEntitlement);
  if (plan === 'none' || plan === 'lifetime') return null;

  function openManagement(): void {
    billing.openSubscriptionManagement().catch((error: unknown) => {
      logger.logError('openSubscriptionManagement', error);
      showToast({ message: t('plus.manageFailed'), isError: true });
    });
  }

  return (
    <FieldRow
      hasChevron
      icon="card-outline"
      label={t('plus.manage')}
      hint={t(`plus.manageHint.${billing.storeId}`)}
      onPress={openManagement}
    />
  );
}
