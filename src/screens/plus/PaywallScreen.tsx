import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeatureList } from './FeatureList';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { PaywallFooter } from './PaywallFooter';
import { PlanPicker } from './PlanPicker';
import { usePaywall } from './usePaywall';
import { usePlanDescription } from './usePlanDescription';
import { AppMark } from '../../components/AppMark';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { Pressable } from '../../components/Pressable';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import type { ProductId } from '../../domain/plus';
import { useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useShowToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { layout, LIMITED_FONT_SCALE, spacing } from '../../theme';

type PaywallProps = ScreenProps<'Paywall'>;

function PaywallHeader(): ReactElement {
  const { t } = useLocalizer();
  return (
    <View style={styles.header}>
      <AppMark size={56} />
      <View style={styles.headerTexts}>
        <Text variant="title" role="heading" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {t('plus.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('plus.tagline')}
        </Text>
      </View>
    </View>
  );
}

function LegalLinks({ navigation }: Pick<PaywallProps, 'navigation'>): ReactElement {
  const { t } = useLocalizer();
  const links = [
    { route: 'Terms', label: t('plus.terms.title') },
    { route: 'Privacy', label: t('plus.privacy.title') },
  ] as const;
  return (
    <View style={styles.links}>
      {links.map(({ route, label }) => (
        <Pressable key={route} role="link" onPress={() => navigation.navigate(route)} style={styles.link}>
          <Text variant="caption" color="textSecondary" style={styles.linkLabel}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

function PlanOffer({ navigation, route }: PaywallProps): ReactElement {
  const { t } = useLocalizer();
  const paywall = usePaywall();
  const { catalog, runningRequest, notice } = paywall;
  const [selectedId, setSelectedId] = useState<ProductId>('yearly');
  const products = catalog.status === 'ready' ? catalog.products : [];
  const product = products.find(({ id }) => id === selectedId) ?? products[0];
  const isOfferShown = catalog.status !== 'unavailable' && notice !== 'pending';

  return (
    <StackScreen
      dismissal="close"
      actions={
        <Button
          variant="plain"
          label={t('common.restore')}
          accessibilityLabel={t('plus.restoreLabel')}
          isBusy={runningRequest === 'restore'}
          disabled={runningRequest === 'purchase'}
          onPress={paywall.startRestore}
        />
      }
      footer={<PaywallFooter paywall={paywall} product={product} />}
    >
      <PaywallHeader />
      <FeatureList leadFeature={route.params?.feature} isDetailed={!isOfferShown} />
      {catalog.status === 'loading' && <LoadingState message={t('plus.loading')} />}
      {isOfferShown && product && <PlanPicker products={products} selectedId={product.id} onSelect={setSelectedId} />}
      <LegalLinks navigation={navigation} />
    </StackScreen>
  );
}

function CurrentPlan({ navigation }: PaywallProps): ReactElement {
  const { t } = useLocalizer();
  const planDescription = usePlanDescription();
  return (
    <StackScreen dismissal="close">
      <PaywallHeader />
      <View style={styles.plan}>
        <Banner icon="checkmark-circle" tone="brand" title={t('plus.subscribed')} message={planDescription} />
        <ManageSubscriptionRow />
      </View>
      <FeatureList isDetailed />
      <LegalLinks navigation={navigation} />
    </StackScreen>
  );
}

/** Closes itself when Plus arrives by any route: a purchase, a restore or an approved pending purchase. */
export function PaywallScreen(props: PaywallProps): ReactElement {
  const { navigation } = props;
  const { t } = useLocalizer();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const hasPlus = useAppState((state) => state.settings.plusEntitlement !== 'none');
  const [hadPlusOnOpen] = useState(hasPlus);
  const shouldClose = hasPlus && !hadPlusOnOpen && isFocused;

  useEffect(() => {
    if (!shouldClose) return;
    showToast({ message: t('plus.activated') });
    navigation.goBack();
  }, [shouldClose, navigation, showToast, t]);

  return hasPlus && hadPlusOnOpen ? <CurrentPlan {...props} /> : <PlanOffer {...props} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  headerTexts: { flex: 1 },
  plan: { marginTop: spacing.xl },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: layout.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
  linkLabel: { textDecorationLine: 'underline' },
});
