import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { Paywall, PaywallNotice } from './usePaywall';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Product } from '../../domain/plus';
import { useLocalizer } from '../../hooks/useLocalizer';
import { layout, LIMITED_FONT_SCALE, type ToneName } from '../../theme';

const NOTICE_STYLES: Record<PaywallNotice | 'unavailable', { icon: IconName; tone: ToneName }> = {
  unavailable: { icon: 'cloud-offline-outline', tone: 'warning' },
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  purchaseFailed: { icon: 'alert-circle-outline', tone: 'overdue' },
  nothingToRestore: { icon: 'information-circle-outline', tone: 'later' },
  restoreFailed: { icon: 'alert-circle-outline', tone: 'overdue' },
};

function NoticeBanner({ notice }: { notice: keyof typeof NOTICE_STYLES }): ReactElement {
  const { t } = useLocalizer();
  const title = t(`plus.notices.${notice}.title`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View style={styles.notice}>
      <Banner {...NOTICE_STYLES[notice]} title={title} message={t(`plus.notices.${notice}.message`)} />
    </View>
  );
}

function PurchaseButton({ paywall, product }: { paywall: Paywall; product: Product }): ReactElement {
  const { t } = useLocalizer();
  const { id, displayPrice, trialDays } = product;
  const priceTerms = t(`plus.plans.${id}.terms`, { price: displayPrice });
  return (
    <>
      <Button
        label={trialDays ? t('plus.trial.action', { count: trialDays }) : t(`plus.plans.${id}.action`)}
        isBusy={paywall.runningRequest === 'purchase'}
        disabled={paywall.runningRequest === 'restore'}
        onPress={() => paywall.startPurchase(product)}
      />
      <Text variant="small" color="textSecondary" maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={styles.terms}>
        {trialDays ? t('plus.trial.terms', { count: trialDays, priceTerms }) : priceTerms}
      </Text>
    </>
  );
}

/** The outcome of the last store request over the action that follows from it. */
export function PaywallFooter({ paywall, product }: { paywall: Paywall; product?: Product }): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const isUnavailable = paywall.catalog.status === 'unavailable';
  const notice = paywall.notice ?? (isUnavailable ? 'unavailable' : null);

  function renderAction(): ReactElement | null {
    if (notice === 'pending') return <Button label={t('plus.acknowledge')} onPress={() => navigation.goBack()} />;
    if (isUnavailable) return <Button label={t('common.tryAgain')} onPress={paywall.reloadCatalog} />;
    return product ? <PurchaseButton paywall={paywall} product={product} /> : null;
  }

  return (
    <>
      {notice && <NoticeBanner notice={notice} />}
      {renderAction()}
    </>
  );
}

const styles = StyleSheet.create({
  // The footer's own gap replaces the banner's margin.
  notice: { marginBottom: -layout.cardGap },
  terms: { textAlign: 'center' },
});
