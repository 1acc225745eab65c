import { readFile } from 'node:fs/promises';

import { Resvg } from '@resvg/resvg-js';
import type { FileChooser, Page } from 'playwright-core';

import type { Scene, SceneTools } from '../scene';

type PickedFile = Parameters<FileChooser['setFiles']>[0];

const PASSPHRASE = 'kettle orbit linen maple';
const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
  <rect width="900" height="1200" fill="#d9cbb6"/><rect y="880" width="900" height="320" fill="#8d6e52"/>
  <path d="M620 480c190 0 190 300 20 310" fill="none" stroke="#22302b" stroke-width="46"/>
  <path d="M300 400h300l70 500H230l25-330-95-130z" fill="#3b7f8c"/>
  <rect x="390" y="350" width="120" height="60" rx="20" fill="#22302b"/>
  <rect x="210" y="890" width="480" height="50" rx="18" fill="#22302b"/></svg>`;

const PDF = {
  name: 'Kettle manual and warranty.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from(`%PDF-1.4\n${'<< /Type /Page >>\n'.repeat(3)}${' '.repeat(340_000)}`),
};

function createPhoto() {
  return { name: 'Kettle.png', mimeType: 'image/png', buffer: new Resvg(PHOTO_SVG).render().asPng() };
}

async function pickFile({ page, tap }: SceneTools, buttonName: string, file: PickedFile) {
  const chooser = page.waitForEvent('filechooser');
  await tap(buttonName);
  await (await chooser).setFiles(file);
}

async function attachFile(tools: SceneTools, source: 'library' | 'document', file: PickedFile) {
  await tools.page
    .getByRole('button', { name: tools.t('attachments.attach'), exact: true })
    .last()
    .click();
  await pickFile(tools, tools.t(`attachments.sources.${source}`), file);
}

async function addDailyBackups(page: Page, dayCount: number) {
  for (let day = 11; day < 11 + dayCount; day += 1) {
    await page.evaluate(async (date) => {
      rondoDev.fakes.clock.setLocalTime(date, '07:42');
      await rondoDev.refreshApp();
      rondoDev.fakes.notifier.state.setState({ delivered: [] });
    }, `2027-01-${day}`);
  }
}

async function relaunchWithFaults(page: Page, faults: object) {
  await page.evaluate((json) => localStorage.setItem('fake.storageFaults', json), JSON.stringify(faults));
  await page.reload();
}

export const scenes: Scene[] = [
  {
    name: 'data-backups',
    async run({ page, t, tap, capture, openSettings }) {
      await addDailyBackups(page, 4);
      await openSettings();
      await tap(t('settings.backups'));
      await tap(t('backups.backUpNow'));
      await capture('list');
      await tap(t('dates.yesterday'));
      await capture('confirm');
    },
  },
  {
    name: 'data-empty',
    start: 'empty',
    async run(tools) {
      const { t, tap, capture, openSettings } = tools;
      await openSettings();
      await tap(t('settings.backups'));
      await capture('backups');
      await tap(t('common.back'));
      await tap(t('settings.transfer'));
      await pickFile(tools, t('backups.transfer.chooseFile'), PDF);
      await capture('import-refused');
    },
  },
  {
    name: 'data-transfer',
    async run(tools) {
      const { page, t, tap, capture, openSettings } = tools;
      const passphraseInput = page.getByLabel(t('backups.transfer.passphrase'), { exact: true });
      await openSettings();
      await tap(t('settings.transfer'));
      await passphraseInput.fill(PASSPHRASE);
      await tap(t('backups.transfer.exportAction'));
      await capture('export');
      await page.getByLabel(t('backups.transfer.repeatPassphrase')).fill(PASSPHRASE);
      await page.evaluate(() => {
        const { cipher } = rondoDev.services;
        const { deriveKey } = cipher;
        cipher.deriveKey = async (...parameters) => {
          await new Promise((resolve) => setTimeout(resolve, 2_000));
          return deriveKey(...parameters);
        };
      });
      const download = page.waitForEvent('download');
      await tap(t('backups.transfer.exportAction'));
      await capture('progress');
      const exportFile = {
        name: (await download).suggestedFilename(),
        mimeType: 'application/octet-stream',
        buffer: await readFile(await (await download).path()),
      };
      await capture('exported');

      await page.evaluate(() => rondoDev.clearData());
      await tap(t('backups.transfer.import'), 'radio');
      await pickFile(tools, t('backups.transfer.chooseFile'), exportFile);
      await passphraseInput.fill('something else');
      await tap(t('backups.transfer.importAction'));
      await page.getByText(t('backups.transfer.errors.wrongPassphrase')).waitFor();
      await capture('wrong-passphrase');
      await passphraseInput.fill(PASSPHRASE);
      await tap(t('backups.transfer.importAction'));
      await page.getByText(t('backups.transfer.importedTitle')).waitFor();
      await capture('imported');
    },
  },
  {
    name: 'data-recovery',
    expectedErrors: /^(startRuntime|listBackups) /,
    async run({ page, t, tap, capture }) {
      await addDailyBackups(page, 2);
      await relaunchWithFaults(page, { isKeyStoreLocked: true });
      await tap(t('common.tryAgain'));
      await capture('key-store');
      await relaunchWithFaults(page, { database: { fault: 'damaged', fileName: 'rondo.db' } });
      await tap(t('backups.recovery.importFile'));
      await capture('import');
      await tap(t('common.back'));
      await capture('damaged');
      await tap(t('dates.yesterday'));
      await page.getByRole('alertdialog').getByText(t('common.restore'), { exact: true }).click();
      await page.getByRole('main').getByText('Descale the kettle').waitFor();
    },
  },
  {
    name: 'data-attachments',
    hasPlus: true,
    async run(tools) {
      const { page, t, tap, capture, scrollToEnd } = tools;
      await tap('Descale the kettle');
      await tap(t('common.edit'));
      await attachFile(tools, 'library', createPhoto());
      await attachFile(tools, 'document', PDF);
      await attachFile(tools, 'document', { ...PDF, buffer: Buffer.alloc(21 * 1024 * 1024) });
      await scrollToEnd();
      await capture('editor');
      await tap(t('common.save'));
      await page.getByRole('heading', { name: t('attachments.title') }).waitFor();
      await scrollToEnd();
      await capture('detail');
      await tap('Kettle.png');
      await capture('photo');
      await tap(t('common.close'));
      await tap(PDF.name);
      await tap(t('attachments.nextPage'));
      await capture('pdf');
      await tap(t('common.close'));
      await page.evaluate(async () => {
        const { fileStore } = rondoDev.services;
        for (const name of await fileStore.listFileNames('attachments'))
          await fileStore.deleteFile(`attachments/${name}`);
      });
      await tap(PDF.name);
      await capture('elsewhere');
    },
  },
];
