import type { LabelledDocument } from './labelledDocument';

export const MIXED_DOCUMENTS: LabelledDocument[] = [
  {
    name: 'German mobile welcome letter',
    text: `Telvia Deutschland GmbH, Postfach 10 20, 40210 Düsseldorf
Herrn
Jonas Muster
Düsseldorf, 9. Juli 2026

Willkommen bei Telvia

Sehr geehrter Herr Muster,
schön, dass Sie da sind. Ihre Kundennummer ist 6012 3345 90. Wir schalten Ihren
Tarif Smart L frei, Vertragsbeginn ist der 16. Juli 2026. Der Paketpreis liegt bei
24,99 Euro im Monat. Mit der ersten Rechnung berechnen wir einmalig 29,99 Euro.
Ihr Vertrag läuft mindestens zwei Jahre und verlängert sich anschließend um jeweils
einen Monat. Sie können ihn mit einer Frist von einem Monat kündigen. Ihr
Widerrufsrecht von vierzehn Tagen bleibt davon unberührt.`,
    expected: {
      provider: 'Telvia Deutschland GmbH',
      customerNumber: '6012 3345 90',
      startDate: '2026-07-16',
      minTermMonths: 24,
      renewalMonths: 1,
      notice: { noticeDays: 0, noticeMonths: 1 },
      cost: '24.99',
      costPeriod: 'month',
      currency: 'EUR',
    },
  },
  {
    name: 'German yoga studio form with recognition noise',
    text: `Studio Sonnengruß UG
ANMELDUNG / MITGLIEDSCHAFT
Mitglieds-Nr.: 00731
Name: Aylin Probe geb. 03.01.1997
Eintrittsdatum: 0l.02.2026
Erstlaufzeit ......... 6 Monate
Verlängerung ......... 3 Monate
Kündigungsfr ist ..... 4 Wochen
Monatsbeitrag ........ 59,00 €
Transponder (einmalig) 15,00 €
Servicepauschale halbjährlich 19,90 €`,
    expected: {
      provider: 'Studio Sonnengruß UG',
      customerNumber: '00731',
      startDate: '2026-02-01',
      minTermMonths: 6,
      renewalMonths: 3,
      notice: { noticeDays: 28, noticeMonths: 0 },
      cost: '59.00',
      costPeriod: 'month',
      currency: 'EUR',
    },
  },
  {
    name: 'German car insurance',
    text: `Weserland Allgemeine Versicherung a.G.
Kraftfahrtversicherung - Nachtrag
Versicherungsnummer: KF-908.112.345
Es betreut Sie: Maklerbüro Ahrens GmbH
Beginn der Versicherung: 01.01.2027, 00:00 Uhr
Ablauf der Versicherung: 01.01.2028, 00:00 Uhr
Die Laufzeit beträgt ein Jahr. Der Vertrag verlängert sich um ein Jahr, wenn nicht
spätestens einen Monat vor Ablauf in Textform gekündigt wird.
Haftpflicht 71,20 EUR
Teilkasko mit 150 EUR Selbstbeteiligung 28,55 EUR
Gesamtbeitrag vierteljährlich 99,75 EUR
Darin enthalten 19 % Versicherungsteuer 15,93 EUR`,
    expected: {
      provider: 'Weserland Allgemeine Versicherung a.G.',
      customerNumber: 'KF-908.112.345',
      startDate: '2027-01-01',
      minTermMonths: 12,
      renewalMonths: 12,
      notice: { noticeDays: 0, noticeMonths: 1 },
      cost: '99.75',
      costPeriod: 'quarter',
      currency: 'EUR',
    },
  },
  {
    name: 'German gas confirmation',
    text: `Flammgrün Energie eG
Lieferbestätigung Erdgas
Kunden-Nr. 81-220456 Zählernummer 7GMT0098123
Netzbetreiber: Regionetz Mitte GmbH
Wir beliefern Sie ab dem 1. Oktober 2026.
Jahresverbrauch 14.000 kWh, Arbeitspreis 10,9 ct/kWh, Grundpreis 156,00 € pro Jahr
Ihr Abschlag beträgt 140,00 € und ist monatlich fällig.
Die Erstvertragslaufzeit beträgt achtzehn Monate. Nach deren Ablauf läuft der
Vertrag auf unbestimmte Zeit weiter. Die Kündigungsfrist beträgt einen Monat.
Bei einem Umzug gilt eine Kündigungsfrist von sechs Wochen.`,
    expected: {
      provider: 'Flammgrün Energie eG',
      customerNumber: '81-220456',
      startDate: '2026-10-01',
      minTermMonths: 18,
      renewalMonths: 1,
      notice: { noticeDays: 0, noticeMonths: 1 },
      cost: '140.00',
      costPeriod: 'month',
      currency: 'EUR',
    },
  },
  {
    name: 'British gym e-mail',
    text: `Thanks for joining Peak Form Gyms Ltd!
Hi Priya,
Your membership number is PF2204817 and your membership starts on 2nd November 2026.
Today you paid a joining fee of £25. Your membership costs £36.99 a month.
You've signed up for a minimum of twelve months. After that it carries on
month to month, and you can leave by giving one calendar month's notice.
Changed your mind? You can cancel within 14 days for a full refund.`,
    expected: {
      provider: 'Peak Form Gyms Ltd',
      customerNumber: 'PF2204817',
      startDate: '2026-11-02',
      minTermMonths: 12,
      renewalMonths: 1,
      notice: { noticeDays: 0, noticeMonths: 1 },
      cost: '36.99',
      costPeriod: 'month',
      currency: 'GBP',
    },
  },
  {
    name: 'Pet insurance with recognition noise',
    text: `Pawsure Insurance Company Limited
CERTIFICATE OF INSURANCE
Po1icy No: PET-7745102
Period of insurance: 18/08/2026 to 17/08/2027
Duration: 12 months
Vet fees covered up to £7,5OO per year
Excess per condition £99
Your prernium: £28.4O per month
We will automatically renew your policy each year. If you do not want this,
you must cancel no later than fourteen days before renewal.`,
    expected: {
      provider: 'Pawsure Insurance Company Limited',
      customerNumber: 'PET-7745102',
      startDate: '2026-08-18',
      minTermMonths: 12,
      renewalMonths: 12,
      notice: { noticeDays: 14, noticeMonths: 0 },
      cost: '28.40',
      costPeriod: 'month',
      currency: 'GBP',
    },
  },
  {
    name: 'American electricity facts',
    text: `Prairie Light Power, LLC
Terms of Service and Plan Facts
Account No. 10443-7781
Service Start Date: 09/21/2026
Contract Term: 36 Months
Energy Charge: 13.2 cents per kWh
Budget billing amount: US$ 142.00 monthly
Early Termination Fee: US$ 150.00
Renewal: continues month-to-month after the term expires
Cancellation requires thirty (30) days advance notice. You have the right to
rescind this contract within three business days.`,
    expected: {
      provider: 'Prairie Light Power, LLC',
      customerNumber: '10443-7781',
      startDate: '2026-09-21',
      minTermMonths: 36,
      renewalMonths: 1,
      notice: { noticeDays: 30, noticeMonths: 0 },
      cost: '142.00',
      costPeriod: 'month',
      currency: 'USD',
    },
  },
  {
    name: 'English-language mobile plan in Germany',
    text: `Roamly Telecom GmbH
Contract summary
Customer ID 2290-114-87
Activation date 01.12.2026
Price
Recurring: EUR 19,95 / month
One-off connection charge: EUR 9,95
Duration, renewal and termination
The minimum contract term is 24 months. The contract is then extended by twelve
months at a time unless terminated with a notice period of 3 months.
Right of withdrawal: 14 days`,
    expected: {
      provider: 'Roamly Telecom GmbH',
      customerNumber: '2290-114-87',
      startDate: '2026-12-01',
      minTermMonths: 24,
      renewalMonths: 12,
      notice: { noticeDays: 0, noticeMonths: 3 },
      cost: '19.95',
      costPeriod: 'month',
      currency: 'EUR',
    },
  },
];
