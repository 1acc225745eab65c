import type { Page } from 'playwright-core';

import type { Scene, SceneTools } from '../scene';

/** The control panel is hidden at phone width, so its button receives the event directly. */
async function runPartnerAction(page: Page, label: string) {
  await page.getByText(label, { exact: true }).dispatchEvent('click');
  await page.getByText(`Finished: ${label}`).waitFor({ state: 'attached' });
}

async function openListSharing({ t, tap }: SceneTools, listName: string) {
  await tap(t('common.tabs.More'), 'tab');
  await tap(t('settings.more.lists'));
  await tap(listName);
  await tap(t('lists.list.sharing'));
}

export const scenes: Scene[] = [
  {
    name: 'sharing-owner',
    hasPlus: true,
    async run(tools) {
      const { page, t, tap, capture } = tools;
      await openListSharing(tools, 'Flat');
      await capture('start');
      await page.getByLabel(t('sharing.yourName')).fill('Anna');
      await tap(t('sharing.start.action'));
      await page.waitForFunction(() => rondoDev.fakes.shareSheet.sharedTexts.length > 0);
      await runPartnerAction(page, 'Partner accepts my last invitation');
      await tap(t('sharing.list.invite'));
      await capture('members');
      await page.evaluate(async () => {
        const { store } = await rondoDev.getContext();
        const [{ id: shareId, share }] = store.getState().sync.channels.values();
        const damagedEnvelope = { key: 'k'.repeat(22), version: '1', payload: 'damaged' };
        await rondoDev.fakes.shareApi.postChanges({ shareId, token: share.token }, [damagedEnvelope]);
        rondoDev.services.logger.logError = () => undefined;
        rondoDev.fakes.billing.lapse();
        await rondoDev.refreshApp();
      });
      await capture('lapsed-skipped');
    },
  },
  {
    name: 'sharing-member',
    async run({ page, t, tap, capture }) {
      await runPartnerAction(page, 'Partner invites me');
      await capture('invitation');
      await page.getByLabel(t('sharing.yourName')).fill('Anna');
      await tap(t('sharing.join.action'));
      await page.getByText(t('sharing.join.joined')).waitFor();
      await capture('home');
      await page.evaluate(() => rondoDev.fakes.network.state.setState({ isOnline: false }));
      await tap('Mow the lawn', 'checkbox');
      await tap(t('home.allLists'), 'radio');
      await capture('home-waiting');
      await tap(t('sharing.details'));
      await capture('waiting');
      await page.evaluate(() => rondoDev.fakes.network.state.setState({ isOnline: true }));
      await runPartnerAction(page, 'Partner stops sharing');
      await page.evaluate(() => rondoDev.refreshApp().then(rondoDev.refreshApp));
      await capture('access-lost');
    },
  },
  {
    name: 'sharing-join',
    async run({ page, t, tap, capture }) {
      await tap(t('common.tabs.More'), 'tab');
      await tap(t('settings.more.joinList'));
      await tap(t('common.continue'));
      await capture('paste');
      await page.evaluate(() => rondoDev.fakes.links.emitUrl('rondo://join#damaged'));
      await capture('invalid');
      const unknownUrl = `rondo://join#v1.${'a'.repeat(22)}.${'b'.repeat(43)}.${'A'.repeat(43)}`;
      await page.evaluate((url) => {
        rondoDev.fakes.shareApi.state.setState({ condition: 'unreachable' });
        rondoDev.fakes.links.emitUrl(url);
      }, unknownUrl);
      await capture('unreachable');
      await page.evaluate(() => rondoDev.fakes.shareApi.state.setState({ condition: 'normal' }));
      await tap(t('common.tryAgain'));
      await capture('revoked');
    },
  },
  {
    name: 'sharing-cloud',
    hasPlus: true,
    async run({ page, t, tap, capture, openSettings }) {
      await openSettings();
      await tap(t('sharing.cloud.title'));
      await capture('off');
      await tap(t('sharing.cloud.switchLabel'), 'switch');
      await page.getByText(t('sharing.status.synced'), { exact: true }).last().waitFor();
      await capture('synced');
      for (const condition of ['signedOut', 'keychainPending'] as const) {
        await page.evaluate((value) => rondoDev.fakes.cloudStore.state.setState({ condition: value }), condition);
        await tap(t('sharing.syncNow'));
        await capture(condition);
      }
    },
  },
];
