import type { Scene, SceneTools } from '../scene';

const PARTIAL_DOCUMENT = `Kabelwerk GmbH
Kd.-Nr. 99 201 334
Sie zahlen in den ersten 6 Monaten 19,99 € monatlich, danach 39,99 €.
Mindestlaufzeit: vierundzwanzig Monate
Kündigungsfrist: 3 Monate`;

const LONG_TITLE =
  'Household contents and personal liability insurance for the flat, including bicycle theft and accidental glass breakage';

function openTab({ t, tap }: SceneTools) {
  return tap(t('common.tabs.Contracts'), 'tab');
}

async function readDocument({ page, t, tap }: SceneTools) {
  await tap(t('contracts.document.read'));
  const fileChooser = page.waitForEvent('filechooser');
  await tap(t('contracts.document.sources.file'));
  await (
    await fileChooser
  ).setFiles({ name: 'contract.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') });
}

export const scenes: Scene[] = [
  {
    name: 'contracts-locked',
    start: 'empty',
    async run(tools) {
      await openTab(tools);
      await tools.capture('tab');
    },
  },
  {
    name: 'contracts-read-only',
    async run(tools) {
      await openTab(tools);
      await tools.capture('tab');
      await tools.tap('Internet');
      await tools.capture('detail');
    },
  },
  {
    name: 'contracts-detail',
    hasPlus: true,
    async run(tools) {
      const { page, t, tap, capture, scrollToEnd } = tools;
      await openTab(tools);
      await capture('tab');
      await tap('Gym');
      await capture('soon');
      await scrollToEnd();
      await capture('terms');
      await tap(t('contracts.mail.prepare'));
      await capture('mail');
      await tap(t('common.close'));
      await page.evaluate(() => rondoDev.fakes.mailComposer.state.setState({ hasAccount: false }));
      await tap(t('contracts.mail.prepare'));
      await capture('no-mail-account');
      await tap(t('common.close'));
      await page.evaluate(async () => {
        rondoDev.fakes.clock.setNow(Date.now() + 32 * 86_400_000);
        await rondoDev.refreshApp();
        rondoDev.fakes.notifier.state.setState({ delivered: [] });
      });
      await tap(t('common.back'));
      await tap('Gym');
      await capture('passed');
      await tap(t('contracts.detail.markCancelled'));
      await capture('end-date');
      await tap((await page.getByRole('dialog').getByRole('button').nth(1).getAttribute('aria-label')) ?? '');
      await capture('cancelled');
    },
  },
  {
    name: 'contracts-editor',
    hasPlus: true,
    async run(tools) {
      const { page, t, tap, capture, scrollToEnd } = tools;
      await openTab(tools);
      await tap(t('common.addContract'));
      await page.evaluate(() => rondoDev.fakes.documentReader.state.setState({ mode: 'blank' }));
      await readDocument(tools);
      await capture('no-text');
      await page.evaluate(
        (text) => rondoDev.fakes.documentReader.state.setState({ mode: 'read', text }),
        PARTIAL_DOCUMENT,
      );
      await readDocument(tools);
      const checkboxes = page.getByRole('dialog').getByRole('checkbox');
      await checkboxes.first().waitFor();
      for (const checkbox of await checkboxes.all()) await checkbox.click();
      await capture('review');
      await tap(t('contracts.document.apply', { count: 5 }));
      await capture('flagged');
      await tap(`${t('contracts.fields.startDate')}, `);
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('dates.today'), exact: true })
        .click();
      await tap(`${t('contracts.fields.renewalMonths')}, `);
      await capture('renewal');
      await tap(t('contracts.durations.months', { count: 12 }), 'radio');
      await tap(`${t('contracts.fields.notice')}, `);
      await capture('notice');
      await tap(`${t('contracts.fields.currency')}, `);
      await tap('CHF', 'radio');
      await capture('cost');
      await scrollToEnd();
      await capture('end');
      await page.getByLabel(t('editor.title'), { exact: true }).fill(LONG_TITLE);
      await tap(t('common.save'));
      await capture('long-title');
      await tap(t('common.back'));
      await capture('two-currencies');
    },
  },
  {
    name: 'contracts-empty',
    start: 'empty',
    hasPlus: true,
    async run(tools) {
      await openTab(tools);
      await tools.capture('tab');
    },
  },
];
