import { screen } from '@testing-library/react-native';

import { press, pressButton, renderScreens, runAndSettle } from '../../../test/renderApp';
import { startTestApp, type TestApp } from '../../../test/testApp';

type BillingState = Partial<ReturnType<TestApp['services']['billing']['state']['getState']>>;

const START_TRIAL = 'Start 14 days free';
const NAG_OPTIONS = /Repeats from the due time/;

async function startApp(billingState: BillingState = {}) {
  const app = await startTestApp({ date: '2027-03-01' });
  app.services.billing.state.setState(billingState);
  return renderScreens(app);
}

async function openSettings() {
  await press('tab', 'More');
  await pressButton('Settings');
}

async function openPaywall() {
  await openSettings();
  await pressButton(/^Rondo Plus/);
}

async function openPaywallFromNagging() {
  await pressButton('Add reminder');
  await pressButton(/^Nag/);
}

function queryPaywall() {
  return screen.queryByRole('button', { name: 'Restore purchases' });
}

describe('the offer', () => {
  it('shows three plans with the prices of the store and the terms of the trial', async () => {
    await startApp();
    await openPaywall();

    expect(screen.getByRole('radio', { name: 'Yearly, €14.99, First 14 days free' })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^Monthly, €1.99/ })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Lifetime, €39.99/ })).toBeOnTheScreen();
    expect(screen.getByText('14 days free, then €14.99 a year. Renews until you cancel.')).toBeOnTheScreen();
  });

  it('mentions no trial to an account that is not eligible', async () => {
    await startApp({ isTrialEligible: false });
    await openPaywall();

    expect(screen.getByRole('button', { name: 'Subscribe yearly' })).toBeOnTheScreen();
    expect(screen.queryByText(/days free/)).toBeNull();
  });

  it('leads with the feature that was tapped', async () => {
    await startApp();
    await openPaywallFromNagging();

    expect(screen.getByRole('heading', { name: 'Nagging until it is done' })).toBeOnTheScreen();
  });

  it('does not advertise iCloud on Google Play', async () => {
    const app = await startApp();
    app.services.billing.storeId = 'googlePlay';
    await openPaywall();

    expect(screen.queryByText(/iCloud/)).toBeNull();
  });

  it('shows that prices are loading', async () => {
    const app = await startApp();
    jest.spyOn(app.services.billing, 'listProducts').mockReturnValue(new Promise(() => undefined));
    await openPaywall();

    expect(screen.getByText('Loading prices')).toBeOnTheScreen();
  });

  it('loads the plans again after the store was unavailable', async () => {
    const app = await startApp({ isReachable: false });
    await openPaywall();
    expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();

    app.services.billing.state.setState({ isReachable: true });
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: START_TRIAL })).toBeOnTheScreen();
  });

  it.each([
    ['Terms', 'Renewal and cancelling'],
    ['Privacy', 'Your data stays on this device'],
  ])('links to %s', async (link, heading) => {
    await startApp();
    await openPaywall();

    await press('link', link);

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('buys the selected plan', async () => {
    await startApp();
    await openPaywall();

    await press('radio', /^Lifetime/);
    await pressButton('Buy Plus');

    expect(await screen.findByRole('button', { name: 'Rondo Plus, Lifetime purchase' })).toBeOnTheScreen();
  });

  it('closes the paywall and continues the tapped action', async () => {
    await startApp();
    await openPaywallFromNagging();

    await pressButton(START_TRIAL);

    expect(await screen.findByText(NAG_OPTIONS)).toBeOnTheScreen();
    expect(queryPaywall()).toBeNull();
  });

  it('does not continue an action whose paywall was closed', async () => {
    const app = await startApp();
    await openPaywallFromNagging();
    await pressButton('Close');

    await runAndSettle(() => app.services.billing.state.setState({ plan: 'monthly' }));

    expect(screen.queryByText(NAG_OPTIONS)).toBeNull();
  });

  it('stays on the offer, with no error, when it is cancelled', async () => {
    await startApp({ purchaseBehavior: 'cancel' });
    await openPaywall();

    await pressButton(START_TRIAL);

    expect(screen.getByRole('button', { name: START_TRIAL })).not.toBeBusy();
    expect(screen.queryByText('The purchase didn’t finish')).toBeNull();
  });

  it('explains a failure', async () => {
    await startApp({ purchaseBehavior: 'networkError' });
    await openPaywall();

    await pressButton(START_TRIAL);

    expect(screen.getByText('The purchase didn’t finish')).toBeOnTheScreen();
  });

  it('continues the tapped action when a pending purchase is approved', async () => {
    const app = await startApp({ purchaseBehavior: 'pending' });
    await openPaywallFromNagging();
    await pressButton(START_TRIAL);
    expect(screen.getByText('Your purchase is waiting')).toBeOnTheScreen();

    await runAndSettle(app.services.billing.approvePendingPurchase);

    expect(await screen.findByText(NAG_OPTIONS)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('continues the tapped action', async () => {
    await startApp({ restorablePlan: 'lifetime' });
    await openPaywallFromNagging();

    await pressButton('Restore purchases');

    expect(await screen.findByText(NAG_OPTIONS)).toBeOnTheScreen();
  });

  it.each([
    [true, 'Nothing to restore'],
    [false, 'Couldn’t restore'],
  ])('with isReachable %s says "%s"', async (isReachable, expected) => {
    await startApp({ isReachable });
    await openPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('with a subscription', () => {
  it('Settings shows the plan and the end of the trial', async () => {
    await startApp({ plan: 'yearly', trialEndsAt: Date.UTC(2027, 2, 15, 12) });
    await openSettings();

    expect(screen.getByText('Yearly plan Free trial ends on 15 March')).toBeOnTheScreen();
  });

  it('Settings omits a trial that has ended', async () => {
    await startApp({ plan: 'yearly', trialEndsAt: Date.UTC(2027, 1, 15, 12) });
    await openSettings();

    expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
  });

  it('Settings opens the subscription page of the store', async () => {
    const app = await startApp({ plan: 'monthly' });
    await openSettings();

    await pressButton('Manage subscription');

    expect(app.services.billing.state.getState().managementOpenCount).toBe(1);
  });

  it('the paywall sells nothing', async () => {
    await startApp({ plan: 'monthly' });
    await openPaywall();

    expect(screen.getByText('You have Rondo Plus')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});
