import type { LabelledDocument } from './labelledDocument';

/** Written without reading the extractor, which is not tuned on them. */
export const HELD_OUT_DOCUMENTS: LabelledDocument[] = [
  {
    name: 'German mobile contract summary',
    text: `Wellenreiter Mobil GmbH
Postfach 10 22 41, 40013 Düsseldorf
Vertragszusammenfassung
Ihre Kundennummer: 3098117
Rufnummer: 0151 5550 1234
Tarif Allnet M mit 20 GB
Vertragsbeginn: 03.02.2026
Monatlicher Grundpreis: 19,99 €
Einmaliger Anschlusspreis: 39,99 €
Mindestlaufzeit: 24 Monate
Der Vertrag kann mit einer Frist von einem Monat zum Ende der Mindestlaufzeit gekündigt werden. Danach
verlängert er sich jeweils um einen Monat.
Sie haben das Recht, binnen vierzehn Tagen ohne Angabe von Gründen diesen Vertrag zu widerrufen.`,
    expected: {
      provider: 'Wellenreiter Mobil GmbH',
      customerNumber: '3098117',
      startDate: '2026-02-03',
      minTermMonths: 24,
      renewalMonths: 1,
      notice: { noticeDays: 0, noticeMonths: 1 },
      cost: '19.99',
      costPeriod: 'month',
      currency: 'EUR',
    },
  },
  {
    name: 'German household insurance certificate',
    text: `Nordstern Sachversicherung AG
Versicherungsschein zur Hausratversicherung
Versicherungsschein-Nr. HR-774120-3
Versicherungsnehmerin: Frau Inga Beispiel
Versicherungsbeginn 01.07.2025, 12 Uhr
Vertragsdauer 3 Jahre
Versicherungssumme 65.000,00 EUR
Selbstbeteiligung 150,00 EUR
Jahresbeitrag inkl. Versicherungsteuer 118,40 EUR
Der Vertrag verlängert sich stillschweigend von Jahr zu Jahr, wenn nicht drei Monate vor Ablauf eine
Kündigung in Textform zugegangen ist.`,
    expected: {
      provider: 'Nordstern Sachversicherung AG',
      customerNumber: 'HR-774120-3',
      startDate: '2025-07-01',
      minTermMonths: 36,
      renewalMonths: 12,
      notice: { noticeDays: 0, noticeMonths: 3 },
      cost: '118.40',
      costPeriod: 'year',
      currency: 'EUR',
    },
  },
  {
    name: 'German gas supply confirmation',
    text: `Stadtwerke Lindenau GmbH
Lindenau, 12. August 2026
Bestätigung Ihres Gasliefervertrags
Kunden-Nr.: 200 481 776
Zählernummer: 7GMT0008812
Guten Tag Herr Muster,
wir beliefern Sie ab dem 1. Oktober 2026 mit Erdgas.
Arbeitspreis 10,84 ct/kWh
Ihr monatlicher Abschlag beträgt 96,00 Euro.
Erstlaufzeit: 12 Monate
Verlängerung: jeweils 1 Monat
Kündigungsfrist: 4 Wochen`,
    expected: {
      provider: 'Stadtwerke Lindenau GmbH',
      customerNumber: '200 481 776',
      startDate: '2026-10-01',
      minTermMonths: 12,
      renewalMonths: 1,
      notice: { noticeDays: 28, noticeMonths: 0 },
      cost: '96.00',
      costPeriod: 'month',
      currency: 'EUR',
    },
  },
  {
    name: 'German gym scan with recognition noise',
    text: `Kraftwerk Fitness GmbH & Co. KG
MITGLIEDSCHAFTSVEREINBARUNG
Mitgliedsnummer : 10583
Geburtsdatum : 14.03.1988
Beginn der Mitgliedschaft : 01.11.2025
Laufzeit : l2 Monate
Monatsbeitrag : 34,90 EUR
Startpaket einmalig : 49,00 EUR
Die Mitgliedschaft verlangert sich um jeweils 6 Monate, sofern sie nicht mit einer Kundigungs-
frist von 6 Wochen beendet wird.`,
    expected: {
      provider: 'Kraftwerk Fitness GmbH & Co. KG',
      customerNumber: '10583',
      startDate: '2025-11-01',
      minTermMonths: 12,
      renewalMonths: 6,
      notice: { noticeDays: 42, noticeMonths: 0 },
      cost: '34.90',
      costPeriod: 'month',
      currency: 'EUR',
    },
  },
  {
    name: 'German magazine subscription billed quarterly',
    text: `Blattwerk Verlag GmbH
Ihr Abonnement der Zeitschrift Gartenjahr
Kundennummer 55-80213
Vertragsbeginn ist der 15.01.2026. Die Mindestlaufzeit beträgt ein Jahr.
Der Bezugspreis beträgt vierteljährlich 21,60 €. Das Einzelheft kostet am Kiosk 7,90 €.
Das Abonnement verlängert sich um drei Monate, wenn Sie nicht 30 Tage vor Ablauf kündigen.`,
    expected: {
      provider: 'Blattwerk Verlag GmbH',
      customerNumber: '55-80213',
      startDate: '2026-01-15',
      minTermMonths: 12,
      renewalMonths: 3,
      notice: { noticeDays: 30, noticeMonths: 0 },
      cost: '21.60',
      costPeriod: 'quarter',
      currency: 'EUR',
    },
  },
  {
    name: 'British broadband welcome letter',
    text: `Larkfield Broadband Ltd
22 Mill Lane, Leeds LS1 4AB
6 April 2026
Account number: LB9920471
Dear Mr Sample,
Thanks for choosing Fibre 150. Your service starts on 20 April 2026.
Your minimum term is 18 months and you will pay £27.50 a month, plus a one-off activation fee of £15.00.
After that your contract continues on a rolling monthly basis. To leave, give us 30 days' notice.
You can change your mind within the 14-day cooling-off period.`,
    expected: {
      provider: 'Larkfield Broadband Ltd',
      customerNumber: 'LB9920471',
      startDate: '2026-04-20',
      minTermMonths: 18,
      renewalMonths: 1,
      notice: { noticeDays: 30, noticeMonths: 0 },
      cost: '27.50',
      costPeriod: 'month',
      currency: 'GBP',
    },
  },
  {
    name: 'American health club agreement',
    text: `Summit Athletic Club LLC
Membership Agreement
Member ID: 448210
Start date: September 8, 2026
Enrollment fee: $99.00
Monthly dues: $54.00
The initial term of this agreement is twelve (12) months. It renews automatically for successive
twelve (12) month terms unless the member gives written notice at least sixty (60) days before the end of the term.
A late fee of $10.00 applies to returned payments.`,
    expected: {
      provider: 'Summit Athletic Club LLC',
      customerNumber: '448210',
      startDate: '2026-09-08',
      minTermMonths: 12,
      renewalMonths: 12,
      notice: { noticeDays: 60, noticeMonths: 0 },
      cost: '54.00',
      costPeriod: 'month',
      currency: 'USD',
    },
  },
  {
    name: 'Irish pet insurance schedule',
    text: `Harbour Pet Insurance Limited
Policy Schedule
Policy number PET/3320918
Cover start date 2 March 2026
Policy term 12 months
Vet fee limit €4,000.00
Excess €100.00
Annual premium €287.64
The policy will automatically renew for a further year. Notice period: 21 days.`,
    expected: {
      provider: 'Harbour Pet Insurance Limited',
      customerNumber: 'PET/3320918',
      startDate: '2026-03-02',
      minTermMonths: 12,
      renewalMonths: 12,
      notice: { noticeDays: 21, noticeMonths: 0 },
      cost: '287.64',
      costPeriod: 'year',
      currency: 'EUR',
    },
  },
  {
    name: 'British energy tariff without renewal terms',
    text: `Brightmoor Energy Ltd
Your tariff details
Customer reference: 8841 0027
Supply start date: 17/06/2026
Contract length: two years
Unit rate 24.5p per kWh
Standing charge 53.2p per day
Your Direct Debit is £112.00 per month.
Exit fee: £50.00`,
    expected: {
      provider: 'Brightmoor Energy Ltd',
      customerNumber: '8841 0027',
      startDate: '2026-06-17',
      minTermMonths: 24,
      cost: '112.00',
      costPeriod: 'month',
      currency: 'GBP',
    },
  },
  {
    name: 'Swiss storage rental',
    text: `Lagerbox Zürichsee AG
Mietvertrag für Lagerabteil 214
Kundennummer: Z-6041
Mietbeginn: 1.5.2026
Feste Mindestdauer: sechs Monate
Miete: CHF 89.00 pro Monat
Kaution: CHF 178.00
Kündigungsfrist: zwei Monate
Ohne Kündigung verlängert sich der Vertrag jeweils um weitere sechs Monate.`,
    expected: {
      provider: 'Lagerbox Zürichsee AG',
      customerNumber: 'Z-6041',
      startDate: '2026-05-01',
      minTermMonths: 6,
      renewalMonths: 6,
      notice: { noticeDays: 0, noticeMonths: 2 },
      cost: '89.00',
      costPeriod: 'month',
      currency: 'CHF',
    },
  },
];
