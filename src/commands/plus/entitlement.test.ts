import { purchasePlus, refreshEntitlement, restorePlus } from './entitlement';
import { lapsePlus } from '../../../test/plus';
import { launchTestApp, startTestApp, type TestApp } from '../../../test/testApp';
import type { ProductId } from '../../domain/plus';

const FREE = { plusEntitlement: 'none', trialEnd: null, hasHadPlus: false };

function getSettings(app: TestApp) {
  return app.context.store.getState().settings;
}

async function purchasePlan(app: TestApp, productId: ProductId) {
  const products = await app.services.billing.listProducts();
  return purchasePlus(
    app.context,
    products.find(({ id }) => id === productId),
  );
}

describe('purchasePlus', () => {
  it.each(['monthly', 'lifetime'] as const)('grants the %s plan without a trial', async (productId) => {
    const app = await startTestApp();

    expect(await purchasePlan(app, productId)).toBe('purchased');
    expect(getSettings(app)).toMatchObject({ plusEntitlement: productId, trialEnd: null, hasHadPlus: true });
  });

  it('keeps the trial end of a yearly purchase when the store reports none', async () => {
    const app = await startTestApp({ date: '2027-03-01' });

    await purchasePlan(app, 'yearly');
    await app.refresh();

    expect(getSettings(app)).toMatchObject({ plusEntitlement: 'yearly', trialEnd: '2027-03-15' });
  });

  it.each([
    ['cancel', 'cancelled'],
    ['pending', 'pending'],
  ] as const)('grants nothing on %s', async (purchaseBehavior, expected) => {
    const app = await startTestApp();
    app.services.billing.state.setState({ purchaseBehavior });

    expect(await purchasePlan(app, 'yearly')).toBe(expected);
    expect(getSettings(app)).toMatchObject(FREE);
  });

  it('rejects and grants nothing on a network error', async () => {
    const app = await startTestApp();
    app.services.billing.state.setState({ purchaseBehavior: 'networkError' });

    await expect(purchasePlan(app, 'yearly')).rejects.toThrow('connection failed');
    expect(getSettings(app)).toMatchObject(FREE);
  });

  it('grants a paid plan although the store fails straight afterwards', async () => {
    const app = await startTestApp();
    jest.spyOn(app.services.billing, 'getEntitlement').mockRejectedValue(new Error('offline'));

    await purchasePlan(app, 'monthly');

    expect(getSettings(app).plusEntitlement).toBe('monthly');
  });

  it('is not overwritten by a slow query that began before it', async () => {
    const app = await startTestApp();
    let answerQuery;
    const staleAnswer = new Promise<never>((resolve) => (answerQuery = resolve));
    jest
      .spyOn(app.services.billing, 'getEntitlement')
      .mockReturnValueOnce(staleAnswer)
      .mockRejectedValue(new Error('offline'));

    const requests = Promise.all([refreshEntitlement(app.context), purchasePlan(app, 'monthly')]);
    await new Promise(setImmediate);
    answerQuery({ plan: 'none', trialEndsAt: null });
    await requests;

    expect(getSettings(app).plusEntitlement).toBe('monthly');
  });
});

describe('restorePlus', () => {
  it('grants a purchase of the store account', async () => {
    const app = await startTestApp();
    app.services.billing.state.setState({ restorablePlan: 'lifetime' });

    expect(await restorePlus(app.context)).toBe('restored');
    expect(getSettings(app).plusEntitlement).toBe('lifetime');
  });

  it('reports that there is nothing to restore', async () => {
    const app = await startTestApp();

    expect(await restorePlus(app.context)).toBe('nothingToRestore');
  });

  it('reports a cancelled sign-in', async () => {
    const app = await startTestApp();
    jest.spyOn(app.services.billing, 'restorePurchases').mockResolvedValue('cancelled');

    expect(await restorePlus(app.context)).toBe('cancelled');
  });
});

describe('the entitlement cache', () => {
  it('keeps Plus on a launch without the store', async () => {
    const firstLaunch = await startTestApp();
    await purchasePlan(firstLaunch, 'monthly');
    await firstLaunch.stop();
    firstLaunch.services.billing.state.setState({ isReachable: false });

    const app = await launchTestApp(firstLaunch.services);

    expect(getSettings(app).plusEntitlement).toBe('monthly');
  });

  it('takes the local date of the trial end that the store reports', async () => {
    const app = await startTestApp({ timeZone: 'Europe/Berlin' });

    app.services.billing.state.setState({ plan: 'yearly', trialEndsAt: Date.UTC(2027, 2, 14, 23, 30) });
    await app.refresh();

    expect(getSettings(app).trialEnd).toBe('2027-03-15');
  });

  it('records a lapse', async () => {
    const app = await startTestApp();
    await purchasePlan(app, 'yearly');

    await lapsePlus(app);

    expect(getSettings(app)).toMatchObject({ plusEntitlement: 'none', trialEnd: null, hasHadPlus: true });
  });

  it('leaves the settings object alone when nothing changed', async () => {
    const app = await startTestApp({ hasPlus: true });
    const settings = getSettings(app);

    await refreshEntitlement(app.context);

    expect(getSettings(app)).toBe(settings);
  });
});

describe('nagging after a lapse', () => {
  async function startNagging() {
    const app = await startTestApp({ hasPlus: true, date: '2027-03-01' });
    await app.addReminder({ schedule: { anchorDate: '2027-03-02' }, notifyTime: '09:00', nagMinutes: 60 });
    expect(await app.listPendingTimes()).toContain('2027-03-02 10:00');
    return app;
  }

  it('stops, and the reminder still rings once', async () => {
    const app = await startNagging();

    await lapsePlus(app);

    expect(await app.listPendingTimes()).toEqual(['2027-03-02 09:00']);
  });

  it('resumes with a new purchase', async () => {
    const app = await startNagging();
    await lapsePlus(app);

    await purchasePlan(app, 'monthly');

    expect(await app.listPendingTimes()).toContain('2027-03-02 10:00');
  });
});
