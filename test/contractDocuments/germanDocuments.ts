import type { LabelledDocument } from './labelledDocument';

export const GERMAN_DOCUMENTS: LabelledDocument[] = [
  {
    name: 'German mobile summary',
    text: `Funkwelle Mobil GmbH
Hafenstraße 12, 20457 Hamburg
Vertragszusammenfassung vom 18.02.2026
Kundennummer: 4471-220-981
Vertragsbeginn: 01.03.2026
Monatlicher Grundpreis: 29,99 €
Einmaliger Anschlusspreis: 39,99 €
Mindestvertragslaufzeit: 24 Monate
Danach verlängert sich der Vertrag auf unbestimmte Zeit.
Kündigungsfrist: 1 Monat
Widerrufsfrist: 14 Tage`,
    expected: {
      provider: 'Funkwelle Mobil GmbH',
      customerNumber: '4471-220-981',
      startDate: '2026-03-01',
      minTermMonths: 24,
      renewalMonths: 1,
      notice: { noticeDays: 0, noticeMonths: 1 },
      cost: '29.99',
      costPeriod: 'month',
      currency: 'EUR',
    },
  },
  {
    name: 'German gym in prose',
    text: `Mitgliedsvertrag
zwischen der Kraftwerk Fitness GmbH & Co. KG und Frau Lena Beispiel
Mitgliedsnummer M-20417

Die Mitgliedschaft beginnt am 1. April 2025 und hat eine Laufzeit von zwölf
Monaten. Sie verlängert sich jeweils um weitere sechs Monate, wenn sie nicht
mit einer Frist von sechs Wochen gekündigt wird. Der Beitrag beträgt 34,90 €
pro Monat, die Aufnahmegebühr einmalig 49,00 €. Bei Umzug kann mit einer Frist
von vier Wochen gekündigt werden.`,
    expected: {
      provider: 'Kraftwerk Fitness GmbH & Co. KG',
      customerNumber: 'M-20417',
      startDate: '2025-04-01',
      minTermMonths: 12,
      renewalMonths: 6,
      notice: { noticeDays: 42, noticeMonths: 0 },
      cost: '34.90',
      costPeriod: 'month',
      currency: 'EUR',
    },
  },
  {
    name: 'German liability insurance',
    text: `Nordstern Sachversicherung AG
Versicherungsschein Privathaftpflicht
Versicherungsschein-Nr. HV 55-1208-77
Versicherungsbeginn 01.01.2025, 0 Uhr
Vertragsdauer 3 Jahre
Deckungssumme 10.000.000 EUR
Selbstbeteiligung 150,00 EUR
Nettobeitrag jährlich 80,67 EUR
Versicherungsteuer 15,33 EUR
Jahresbeitrag inkl. Steuer 96,00 EUR
Der Vertrag verlängert sich von Jahr zu Jahr, wenn er nicht spätestens drei Monate vor Ablauf gekündigt wird.
Sie können Ihre Vertragserklärung innerhalb von 14 Tagen widerrufen.`,
    expected: {
      provider: 'Nordstern Sachversicherung AG',
      customerNumber: 'HV 55-1208-77',
      startDate: '2025-01-01',
      minTermMonths: 36,
      renewalMonths: 12,
      notice: { noticeDays: 0, noticeMonths: 3 },
      cost: '96.00',
      costPeriod: 'year',
      currency: 'EUR',
    },
  },
  {
    name: 'German electricity',
    text: `Stadtwerke Lindental GmbH · Am Wehr 3 · 04158 Lindental
Ihre Vertragsbestätigung
Vertragskonto: 300 112 874
Bisheriger Lieferant: Blitz Energie AG
Lieferbeginn: 15.06.2026
Arbeitspreis: 32,14 ct/kWh
Grundpreis: 12,90 €/Monat
Ihr monatlicher Abschlag: 85,00 €
Neukundenbonus: 120,00 €
Preisgarantie: 18 Monate
Erstlaufzeit: 12 Monate
Verlängerung: 1 Monat
Kündigungsfrist: 4 Wochen`,
    expected: {
      provider: 'Stadtwerke Lindental GmbH',
      customerNumber: '300 112 874',
      startDate: '2026-06-15',
      minTermMonths: 12,
      renewalMonths: 1,
      notice: { noticeDays: 28, noticeMonths: 0 },
      cost: '85.00',
      costPeriod: 'month',
      currency: 'EUR',
    },
  },
  {
    name: 'German internet with recognition noise',
    text: `Glasnetz Süd GmbH
Auftragsbestatigung
Kundennurnmer: K883120
Vertragsbeg1nn: O1.1O.2O25
Mindest1aufzeit: 24 M0nate
Kiindigungsfrist: 3 Monate
Der Vertrag verlangert sich um l2 Monate.
monat1ich 44,9O EUR
Bereitstellung einmalig 69,95 EUR`,
    expected: {
      provider: 'Glasnetz Süd GmbH',
      customerNumber: 'K883120',
      startDate: '2025-10-01',
      minTermMonths: 24,
      renewalMonths: 12,
      notice: { noticeDays: 0, noticeMonths: 3 },
      cost: '44.90',
      costPeriod: 'month',
      currency: 'EUR',
    },
  },
  {
    name: 'German promotion with two notice periods',
    text: `Anbieter: Kabelwerk
Kd.-Nr. 99 201 334
Ihr Vertrag startet am 05.11.2026.
Sie zahlen in den ersten 6 Monaten 19,99 € monatlich, danach 39,99 €.
24 Monate Mindestlaufzeit. Kündigung mit einer Frist von zwei Monaten zum
Ende der Mindestlaufzeit, danach läuft der Vertrag unbefristet weiter und ist
mit einer Frist von einem Monat kündbar.`,
    expected: {
      provider: 'Kabelwerk',
      customerNumber: '99 201 334',
      startDate: '2026-11-05',
      minTermMonths: 24,
      renewalMonths: 1,
      notice: { noticeDays: 0, noticeMonths: 2 },
      cost: '39.99',
      costPeriod: 'month',
      currency: 'EUR',
    },
  },
  {
    name: 'German magazine with labels above values',
    text: `Küstenblatt Verlag GmbH

Abo-Nummer
7700123456
Bezugsbeginn
01.09.2026
Laufzeit
1 Jahr
Bezugspreis
47,40 €
Zahlweise: vierteljährlich

Das Abonnement endet automatisch, ohne dass es einer Kündigung bedarf.`,
    expected: {
      provider: 'Küstenblatt Verlag GmbH',
      customerNumber: '7700123456',
      startDate: '2026-09-01',
      minTermMonths: 12,
      renewalMonths: 0,
      cost: '47.40',
      costPeriod: 'quarter',
      currency: 'EUR',
    },
  },
  {
    name: 'Swiss household insurance',
    text: `Alpina Versicherungen AG
Policen-Nr. 14.552.908
Beginn: 1. März 2024
Der Vertrag wird für die Dauer von fünf Jahren geschlossen und verlängert sich danach stillschweigend um ein weiteres Jahr.
Es gilt eine dreimonatige Kündigungsfrist.
Versicherungssumme CHF 120'000.-
Jahresprämie CHF 1'234.50
Bankverbindung: Seeland Bank AG`,
    expected: {
      provider: 'Alpina Versicherungen AG',
      customerNumber: '14.552.908',
      startDate: '2024-03-01',
      minTermMonths: 60,
      renewalMonths: 12,
      notice: { noticeDays: 0, noticeMonths: 3 },
      cost: '1234.50',
      costPeriod: 'year',
      currency: 'CHF',
    },
  },
];
