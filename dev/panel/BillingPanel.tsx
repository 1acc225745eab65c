import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelSection, Select, Toggle, type PanelProps } from './controls';
import { PLUS_ENTITLEMENTS } from '../../src/domain/settings';
import { PURCHASE_BEHAVIORS } from '../fakes/fakeBilling';

export function BillingPanel({ environment }: PanelProps): ReactElement {
  const { billing } = environment.fakes;
  const { plan, purchaseBehavior, isReachable, isTrialEligible, pendingPlan, restorablePlan } = useStore(billing.state);
  const { setState } = billing.state;
  return (
    <PanelSection title={`Billing: ${plan}`}>
      <Select label="Plan" options={PLUS_ENTITLEMENTS} value={plan} onChange={(value) => setState({ plan: value })} />
      <Select
        label="Next purchase"
        options={PURCHASE_BEHAVIORS}
        value={purchaseBehavior}
        onChange={(value) => setState({ purchaseBehavior: value })}
      />
      <Toggle label="Store reachable" isOn={isReachable} onChange={(isOn) => setState({ isReachable: isOn })} />
      <Toggle label="Trial available" isOn={isTrialEligible} onChange={(isOn) => setState({ isTrialEligible: isOn })} />
      <Toggle
        label="Purchase to restore"
        isOn={restorablePlan !== null}
        onChange={(isOn) => setState({ restorablePlan: isOn ? 'lifetime' : null })}
      />
      <button disabled={!pendingPlan} onClick={billing.approvePendingPurchase}>
        Approve pending purchase
      </button>
      <button disabled={plan === 'none'} onClick={billing.lapse}>
        Lapse
      </button>
    </PanelSection>
  );
}
