import { buildCancellationMail, describeNotice, formatAmountInput } from './describeContract';
import { getLocalizer } from './localizer';
import { TODAY } from '../../test/builders';
import { buildContract } from '../../test/contractBuilders';
import { DEFAULT_SETTINGS, type Language } from '../domain/settings';

function createLocalizer(language: Language, regionCode: string) {
  const deviceLocale = {
    languageCodes: [language],
    regionCode,
    currencyCode: 'EUR',
    uses24HourClock: true,
    firstWeekday: 1,
  };
  return getLocalizer({ settings: DEFAULT_SETTINGS, deviceLocale });
}

const german = createLocalizer('de', 'DE');
const english = createLocalizer('en', 'GB');

test('the German notice is formal and complete', () => {
  expect(buildCancellationMail(german, buildContract({ holderName: 'Lena Beispiel' }), TODAY)).toEqual({
    recipient: 'service@example.com',
    subject: 'Kündigung meines Vertrags, Kundennummer K-883120',
    body: `Anbieter: Example Telecom
Kundennummer: K-883120

Sehr geehrte Damen und Herren,

hiermit kündige ich meinen Vertrag fristgerecht zum 31. Dezember 2027, hilfsweise zum nächstmöglichen Zeitpunkt.

Bitte bestätigen Sie mir den Eingang dieser Kündigung und das Vertragsende schriftlich.

Mit freundlichen Grüßen
Lena Beispiel`,
  });
});

test('after the deadline, the notice names the end of the next term', () => {
  expect(buildCancellationMail(english, buildContract(), '2027-10-01').body).toContain('31 December 2028');
});

test('a missing provider and customer number leave no empty lines', () => {
  const { body } = buildCancellationMail(english, buildContract({ provider: '', customerNumber: '' }), TODAY);

  expect(body).toMatch(/^Dear Sir or Madam,/);
});

test.each(['<b>A&B</b>', '{{date}}', '$t(common.save)', '$& $1'])('the provider "%s" stays text', (provider) => {
  expect(buildCancellationMail(english, buildContract({ provider }), TODAY).body).toContain(`Provider: ${provider}\n`);
});

test('the subject is one line', () => {
  expect(buildCancellationMail(english, buildContract({ customerNumber: '12\r\n34' }), TODAY).subject).toMatch(
    /12 34$/,
  );
});

test.each([
  [{ noticeDays: 42, noticeMonths: 0 }, '6 weeks'],
  [{ noticeDays: 90, noticeMonths: 0 }, '90 days'],
  [{ noticeDays: 10, noticeMonths: 1 }, '1 month + 10 days'],
  [{ noticeDays: 0, noticeMonths: 0 }, 'None'],
])('the notice period %j reads "%s"', (notice, expected) => {
  expect(describeNotice(english, notice)).toBe(expected);
});

test('an amount is edited with the decimal separator of the language', () => {
  expect(formatAmountInput(german, '1234.50')).toBe('1234,50');
});
