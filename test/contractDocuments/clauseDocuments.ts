import type { LabelledDocument } from './labelledDocument';

export const CLAUSE_DOCUMENTS: LabelledDocument[] = [
  {
    name: 'German DSL order confirmation',
    text: `Hansanetz Kommunikation GmbH | Speicherweg 4 | 28195 Bremen
Auftragsbestätigung Nr. 5521907 vom 02.05.2026
Kundennummer 70 445 812
Ihr Produkt: DSL 250 mit Festnetz-Flat
Schaltungstermin: 19.05.2026
Monatliche Kosten
Grundgebühr 1. bis 3. Monat 9,99 €/Monat
Grundgebühr ab dem 4. Monat 42,99 €/Monat
Einmalige Kosten
Versandkosten 6,95 €
Die Mindestvertragslaufzeit beträgt 24 Monate, die Kündigungsfrist einen Monat.
Ohne Kündigung verlängert sich der Vertrag auf unbestimmte Zeit.`,
    expected: {
      provider: 'Hansanetz Kommunikation GmbH',
      customerNumber: '70 445 812',
      startDate: '2026-05-19',
      minTermMonths: 24,
      renewalMonths: 1,
      notice: { noticeDays: 0, noticeMonths: 1 },
      cost: '42.99',
      costPeriod: 'month',
      currency: 'EUR',
    },
  },
  {
    name: 'German climbing gym with numbered clauses',
    text: `Felsenfest Boulderhalle GmbH
Vereinbarung über eine Mitgliedschaft, Mitglieds-ID 48812
§ 1 Beginn und Dauer
(1) Der Vertrag beginnt zum 15.09.2026.
(2) Die Grundlaufzeit beträgt zwölf Monate.
(3) Wird nicht spätestens acht Wochen vor Laufzeitende gekündigt, verlängert sich
die Mitgliedschaft um jeweils drei Monate.
§ 2 Beiträge
(1) Der Mitgliedsbeitrag von 52,00 € wird monatlich im Voraus eingezogen.
(2) Für die Einweisung fallen einmalig 20,00 € an.
§ 3 Widerruf
Online geschlossene Verträge können innerhalb von 14 Tagen widerrufen werden.`,
    expected: {
      provider: 'Felsenfest Boulderhalle GmbH',
      customerNumber: '48812',
      startDate: '2026-09-15',
      minTermMonths: 12,
      renewalMonths: 3,
      notice: { noticeDays: 56, noticeMonths: 0 },
      cost: '52.00',
      costPeriod: 'month',
      currency: 'EUR',
    },
  },
  {
    name: 'German legal insurance with recognition noise',
    text: `Justa Rechtsschutz SE
Vers1cherungsschein
Versicherungsscheinnummer RS 4410.2287
Versicherungsbeginn: 1. Jun1 2026
Vertragslaufzeit: drei Jahre
Wartezeit: 3 Monate
Selbstbeteiligung je Fall: 250 €
Jahresbeitrag (brutto): 1.O68,4O €
Der Vertrag verlängert sich stillschweigend um jeweils ein Jahr.
Kündigungsfrist: drei Monate zum Ablauf
Widerrufsfrist: vierzehn Tage`,
    expected: {
      provider: 'Justa Rechtsschutz SE',
      customerNumber: 'RS 4410.2287',
      startDate: '2026-06-01',
      minTermMonths: 36,
      renewalMonths: 12,
      notice: { noticeDays: 0, noticeMonths: 3 },
      cost: '1068.40',
      costPeriod: 'year',
      currency: 'EUR',
    },
  },
  {
    name: 'Austrian electricity',
    text: `Almstrom Vertriebs GmbH
Stromliefervertrag
Kundennr.: 1100 4587
Lieferstart: 01.04.2026
Energiepreis 17,9 Cent/kWh, Grundpauschale 4,80 Euro/Monat
Monatlicher Teilbetrag: 78,00 Euro
Bindungsfrist: 12 Monate
Danach läuft der Vertrag unbefristet und kann unter Einhaltung einer Frist von zwei
Wochen gekündigt werden.
Rücktrittsrecht: 14 Tage`,
    expected: {
      provider: 'Almstrom Vertriebs GmbH',
      customerNumber: '1100 4587',
      startDate: '2026-04-01',
      minTermMonths: 12,
      renewalMonths: 1,
      notice: { noticeDays: 14, noticeMonths: 0 },
      cost: '78.00',
      costPeriod: 'month',
      currency: 'EUR',
    },
  },
  {
    name: 'British broadband letter',
    text: `Fernleaf Broadband Limited
5 Mill Lane, Leeds LS1 4AB
Dear Mr Example,
Your account number: FB-3309127
Your service starts on 23 March 2026 and your minimum period is eighteen months.
You'll pay £27.00 each month, and a one-off £9.99 for router delivery.
When the minimum period ends, the service continues monthly until you cancel.
To leave, you need to give us thirty days' notice.
You have the right to withdraw within 14 days of delivery.`,
    expected: {
      provider: 'Fernleaf Broadband Limited',
      customerNumber: 'FB-3309127',
      startDate: '2026-03-23',
      minTermMonths: 18,
      renewalMonths: 1,
      notice: { noticeDays: 30, noticeMonths: 0 },
      cost: '27.00',
      costPeriod: 'month',
      currency: 'GBP',
    },
  },
  {
    name: 'Alarm monitoring agreement',
    text: `SERVICE AGREEMENT
Sentinel Home Security Inc.
Customer #: 0048-22190
1. Term. This Agreement commences on January 5, 2027 and continues for an initial
term of three (3) years.
2. Renewal. It shall automatically renew for additional periods of one (1) year each,
unless either party gives written notice at least ninety (90) days prior to expiration.
3. Fees. Customer shall pay a quarterly monitoring fee of USD 119.85 and an
installation charge of USD 199.00.`,
    expected: {
      provider: 'Sentinel Home Security Inc.',
      customerNumber: '0048-22190',
      startDate: '2027-01-05',
      minTermMonths: 36,
      renewalMonths: 12,
      notice: { noticeDays: 90, noticeMonths: 0 },
      cost: '119.85',
      costPeriod: 'quarter',
      currency: 'USD',
    },
  },
];
