import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'phrase-suggestion',
    async run({ page, t, tap, capture }) {
      await tap(t('common.addReminder'));
      await page.getByLabel(t('editor.title'), { exact: true }).fill('Papiertonne jeden zweiten Dienstag um 19 Uhr');
      await capture('offered');
      await tap(t('phrase.suggestion.label', { schedule: '' }).trim());
      await capture('applied');
    },
  },
  {
    name: 'phrase-dictation',
    hasPlus: true,
    async run({ page, t, tap, capture }) {
      const sentence = t('phrase.dictation.example').replace(/.*[“„](.+)[”“]$/, '$1');
      await tap(t('common.addReminder'));
      await tap(t('phrase.dictation.open'));
      await capture('listening');
      await page.evaluate((text) => rondoDev.fakes.speechRecognizer.emitEvent('transcript', text), sentence);
      await capture('transcript');
      await page.getByRole('button', { name: t('phrase.dictation.repeat') }).waitFor();
      await capture('confirmation');
      await tap(t('phrase.dictation.repeat'));
      await page.getByText(t('phrase.dictation.listening')).waitFor();
      await tap(t('phrase.dictation.stop'));
      await capture('silence');
      await page.evaluate(() => rondoDev.fakes.speechRecognizer.state.setState({ permission: 'denied' }));
      await tap(t('common.tryAgain'));
      await capture('denied');
      await tap(t('phrase.dictation.typeInstead'));
      await page.evaluate(() => rondoDev.fakes.speechRecognizer.state.setState({ onDeviceLocales: [] }));
      await tap(t('phrase.dictation.open'));
      await capture('unavailable');
    },
  },
];
