import fc from 'fast-check';

import { applyExtractedFields } from './applyExtractedFields';
import { extractContractFields, type ExtractedField } from './extractContractFields';
import { buildContractDraft } from '../../../../test/contractBuilders';
import { DEVELOPMENT_DOCUMENTS } from '../../../../test/contractDocuments/developmentDocuments';
import { HELD_OUT_DOCUMENTS } from '../../../../test/contractDocuments/heldOutDocuments';
import { scoreDocuments } from '../../../../test/contractDocuments/labelledDocument';

const days = (noticeDays: number) => ({ noticeDays, noticeMonths: 0 });
const months = (noticeMonths: number) => ({ noticeDays: 0, noticeMonths });

/** `undefined` means that the field must stay empty. */
const PHRASES: Partial<Record<ExtractedField, [text: string, expected: unknown][]>> = {
  notice: [
    ['Widerrufsrecht 14 Tage, Kündigungsfrist 3 Monate', months(3)],
    ['Widerrufsrecht 14 Tage Kündigungsfrist 3 Monate', months(3)],
    ['Kündigungsfrist 3 Monate Widerrufsrecht 14 Tage', months(3)],
    ['Mindestlaufzeit 24 Monate Kündigungsfrist 1 Monat', months(1)],
    ['Kündigungsfrist: 1 Monat, 14 Tage Widerrufsrecht', months(1)],
    ['Kuendigungsfrist (ordentlich): drei (3) Monate', months(3)],
    ['Die Kündigungsfrist beträgt für beide Seiten sechs Wochen.', days(42)],
    ['Die Frist für die Kündigung beträgt 2 Monate.', months(2)],
    ['Die Kündigung muss uns einen Monat vor Ende der Laufzeit zugehen.', months(1)],
    ['Kündbar mit Monatsfrist zum Laufzeitende.', months(1)],
    [
      'Der Vertrag verlängert sich um ein Jahr, sofern er nicht drei Monate vor dem jeweiligen Ablauf gekündigt wird.',
      months(3),
    ],
    ["Give us a month's notice to cancel.", months(1)],
    ['A 30-day notice period applies.', days(30)],
    ['Notice to cancel: 6 weeks', days(42)],
    ['You may cancel with a notice period of ninety days.', days(90)],
    ['Notice period 30 days Cooling-off period 14 days', days(30)],
    ['Sie können binnen 14 Tagen widerrufen.', undefined],
    ['Der Widerruf ist mit einer Frist von 14 Tagen ohne Kündigung möglich.', undefined],
    ['Cancellation period: 14 days from delivery (cooling-off)', undefined],
    ['Bei Preiserhöhung beträgt die Kündigungsfrist 2 Wochen.', undefined],
    ['Kündigungsfrist: 3 Monate zum Quartalsende', undefined],
    ['Kündigungsfrist: 1 Monat\nKündigungsfrist: 3 Monate', undefined],
    ['Kündigungsfrist: 1,5 Monate', undefined],
    ['Kündigungsfrist: 1 Monat und 15 Tage', undefined],
    ['Notice period: 10 working days', undefined],
    ['Mindestlaufzeit Kündigungsfrist\n24 Monate 3 Monate', undefined],
    ['Mindestlaufzeit:\nKündigungsfrist:\n24 Monate\n3 Monate', undefined],
    ['Notice period: one hundred and twenty days', undefined],
    ["Give one hundred and twenty days' notice.", undefined],
    ["We may change these terms on 30 days' notice.", undefined],
    ['Kündigung mit einer Frist von 3 Monaten. Die Zahlungsfrist beträgt 14 Tage.', months(3)],
  ],
  minTermMonths: [
    ['Die Mindestvertragslaufzeit beträgt vierundzwanzig Monate.', 24],
    ['Vertragslaufzeit in Monaten: 24', 24],
    ['Laufzeit: ein halbes Jahr', 6],
    ['Der Vertrag hat eine zweijährige Laufzeit.', 24],
    ['This is a 12-month contract.', 12],
    ['The term of this agreement is twenty-four months.', 24],
    ['Minimum contract period 18 months', 18],
    ['Der Vertrag wird für zunächst 12 Monate abgeschlossen.', 12],
    ['Nach der Mindestlaufzeit 1 Monat Kündigungsfrist.', undefined],
    ['Nach Ablauf der Mindestlaufzeit: 1 Monat', undefined],
    ['Restlaufzeit: 7 Monate', undefined],
    ['Laufzeit der Preisgarantie: 12 Monate', undefined],
    ['Laufzeit: 52 Wochen', undefined],
    ['Mindestlaufzeit: 2 4 Monate', undefined],
    ['☐ Laufzeit 12 Monate ☐ Laufzeit 24 Monate', undefined],
    ['Laufzeit: 12 Monate / 24 Monate', undefined],
    ['Minimum term: 12 or 24 months', undefined],
  ],
  renewalMonths: [
    ['Er verlängert sich nach 24 Monaten um jeweils ein Jahr.', 12],
    ['Automatische Verlängerung um 12 Monate', 12],
    ['It then renews for a further twelve months.', 12],
    ['The plan renews every 12 months.', 12],
    ['Danach ist der Vertrag monatlich kündbar.', 1],
    ['Der Vertrag endet nach Ablauf der Laufzeit automatisch.', 0],
    ['Der Vertrag endet nicht automatisch.', undefined],
    ['If you do not wish to renew, tell us.', undefined],
    ['If you do not renew, your cover stops.', undefined],
    ['Die Preisgarantie verlängert sich um 6 Monate.', undefined],
  ],
  startDate: [
    ['Vertragsdatum: 12.01.2026 Vertragsbeginn: 01.02.2026', '2026-02-01'],
    ['Beginn der Mitgliedschaft: 1.2.26', '2026-02-01'],
    ['Versicherungsdauer: 01.05.2026 bis 30.04.2027', '2026-05-01'],
    ['Service start date: Monday, 4 May 2026', '2026-05-04'],
    ['Start date: 04/25/2026', '2026-04-25'],
    ['Start date: 03/04/2026', undefined],
    ['Vertragsbeginn: 31.02.2026', undefined],
    ['Die Widerrufsfrist beginnt am 01.02.2026.', undefined],
    ['Your next term starts on 1 May 2027.', undefined],
    ['Geburtsdatum: 05.05.1990', undefined],
  ],
  cost: [
    ['Anschlusspreis 39,99 €, Grundgebühr 19,99 € mtl.', '19.99'],
    ['Grundgebühr monatlich 20,00 €\nRouter monatlich 5,00 €\nGesamt monatlich 25,00 €', '25.00'],
    ['Jahresbeitrag: EUR 1.234,56', '1234.56'],
    ['Monatsbeitrag 25,- €', '25.00'],
    ['Jahresbeitrag: 1.200 €', '1200.00'],
    ['Monatlicher Preis in EUR: 24,95', '24.95'],
    ['Monthly fee £20 (includes £5 discount)', '20.00'],
    ['Beitrag: 30,00 €\nGetränke monatlich 5,00 €', undefined],
    ['Monatsbeitrag: 29,90 € Aufnahmegebühr: 49,00 €', '29.90'],
    ['Beitrag monatlich 20,00 €\nGetränke monatlich 5,00 €', undefined],
    ['Beitrag halbjährlich 60,00 €', undefined],
    ['Beitrag: 60,00 €\nZahlweise: halbjährlich', undefined],
    ['Beitrag: 9,90 € wöchentlich', undefined],
    ['Monatsbeitrag 29, 90 €', undefined],
    ['Monatsbeitrag 2 9,90 €', undefined],
    ['Gerätepreis: 199,00 €', undefined],
    ['Gutschrift monatlich -5,00 €', undefined],
  ],
  costPeriod: [
    ['Kaution 50,00 € pro Jahr Beitrag 140,00 € und Getränke', undefined],
    ['Jahresbeitrag 96,00 €, zahlbar monatlich', 'year'],
  ],
  provider: [
    ['Ihr Vertrag mit der Nordlicht Energie GmbH', 'Nordlicht Energie GmbH'],
    ['Welcome to Acme Broadband Ltd', 'Acme Broadband Ltd'],
    ['Acme, Inc.', 'Acme, Inc.'],
    ['Vertragsbestätigung Funkwelle GmbH', 'Funkwelle GmbH'],
    ['mobilfix GmbH\nIhre Rechnung', 'mobilfix GmbH'],
    ['Stadtwerke Neustadt\nAm Markt 1', 'Stadtwerke Neustadt'],
    ['Bank: Seeland Bank AG', undefined],
    ['Gesellschaft für Sport und Freizeit GmbH', undefined],
  ],
  customerNumber: [
    ['Ihre Kundennummer lautet 12345678.', '12345678'],
    ['Vertragsnummer: 555001\nKundennummer: 777002', '777002'],
    ['Kundennummer 123456 Datum 01.02.2026', '123456'],
    ['Kundennummer: 123456 12. Januar 2026', '123456'],
    ['Kundennummer\nAB-123456', 'AB-123456'],
    ['Kundennummer: 12O456', undefined],
    ['Kundennummer: 1234l6', undefined],
    ['Kundennummer: bitte immer angeben', undefined],
    ['Rechnungsnummer Kundennummer\n2026001 445566', undefined],
    ['Sort code 20-00-00, account number 12345678', undefined],
    ['Sort code: 20-00-00\nAccount number: 12345678', undefined],
  ],
};

describe.each(Object.entries(PHRASES))('%s', (field: ExtractedField, phrases) => {
  test.each(phrases)('%j gives %j', (text, expected) => {
    expect(extractContractFields(text)[field]?.value).toEqual(expected);
  });
});

test('a value carries the sentence that it came from, joined across lines', () => {
  const text = 'Vielen Dank. Die Kündigungs-\nfrist beträgt 3 Monate. Mit freundlichen Grüßen';

  expect(extractContractFields(text).notice.source).toBe('Die Kündigungsfrist beträgt 3 Monate.');
});

test('any text can be read without an error', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300 }), (text) => void extractContractFields(text)),
    { seed: 20270111 },
  );
});

test('a cost that was read without a period clears the preselected period', () => {
  const fields = extractContractFields('Beitrag: 59,00 €');

  expect(applyExtractedFields(buildContractDraft(), fields, ['cost'])).toMatchObject({
    cost: '59.00',
    costPeriod: null,
  });
});

describe.each([
  ['development', DEVELOPMENT_DOCUMENTS],
  ['held-out', HELD_OUT_DOCUMENTS],
])('the %s documents', (_name, documents) => {
  const scores = scoreDocuments(documents).filter(({ outcome }) => outcome !== 'absent');

  test('give no wrong value', () => {
    expect(scores.filter(({ outcome }) => outcome === 'wrong')).toEqual([]);
  });

  test('give at least 90% of the stated values', () => {
    expect(scores.filter(({ outcome }) => outcome === 'right').length / scores.length).toBeGreaterThanOrEqual(0.9);
  });
});
