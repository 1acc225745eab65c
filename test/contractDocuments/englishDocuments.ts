import type { LabelledDocument } from './labelledDocument';

export const ENGLISH_DOCUMENTS: LabelledDocument[] = [
  {
    name: 'British mobile',
    text: `Skylark Mobile Ltd
Your contract summary
Account number: 88213407
Order date: 20/02/2026
Start date: 03/04/2026
Minimum term: 24 months
Upfront cost: £49.00
Monthly charge: £31.50
After the minimum term your plan continues on a rolling monthly basis.
You can end your plan by giving us 30 days' notice.
You have a 14-day cooling-off period.
We will give you 60 days' notice of any price increase.`,
    expected: {
      provider: 'Skylark Mobile Ltd',
      customerNumber: '88213407',
      startDate: '2026-04-03',
      minTermMonths: 24,
      renewalMonths: 1,
      notice: { noticeDays: 30, noticeMonths: 0 },
      cost: '31.50',
      costPeriod: 'month',
      currency: 'GBP',
    },
  },
  {
    name: 'American gym in prose',
    text: `MEMBERSHIP AGREEMENT
This agreement is made between Ironworks Athletic Club LLC and Sam Sample.
Member ID: IW-55021

Your membership begins on March 15, 2026 and has an initial term of twelve
(12) months. It renews automatically for successive one-year terms unless
you cancel at least sixty (60) days before the end of the term. Dues are
$59.00 per month, plus a one-time enrollment fee of $99.00. You may cancel
within three days of signing.`,
    expected: {
      provider: 'Ironworks Athletic Club LLC',
      customerNumber: 'IW-55021',
      startDate: '2026-03-15',
      minTermMonths: 12,
      renewalMonths: 12,
      notice: { noticeDays: 60, noticeMonths: 0 },
      cost: '59.00',
      costPeriod: 'month',
    },
  },
  {
    name: 'British home insurance',
    text: `Policy schedule
Insurer: Harbour Mutual Insurance plc
Arranged by Keel Brokers Ltd
Policy number HM/2291/0045
Cover starts on 1st July 2026
Policy term: 12 months
Buildings sum insured £450,000
Excess £250
Annual premium £1,204.80 including tax
Or pay £100.40 a month
Your policy renews annually. To cancel, tell us at least 21 days before the renewal date.`,
    expected: {
      provider: 'Harbour Mutual Insurance plc',
      customerNumber: 'HM/2291/0045',
      startDate: '2026-07-01',
      minTermMonths: 12,
      renewalMonths: 12,
      notice: { noticeDays: 21, noticeMonths: 0 },
      cost: '1204.80',
      costPeriod: 'year',
      currency: 'GBP',
    },
  },
  {
    name: 'British energy',
    text: `Brightwater Energy Limited
Customer reference: 7001 4482 19
Supply start date: 12 January 2026
Contract length: 2 years
Unit rate: 24.5p per kWh
Standing charge: £0.53 per day
Estimated annual cost: £1,130.00
Monthly Direct Debit: £94.00
Exit fee: £75.00
Notice period: 28 days
This tariff does not renew automatically.`,
    expected: {
      provider: 'Brightwater Energy Limited',
      customerNumber: '7001 4482 19',
      startDate: '2026-01-12',
      minTermMonths: 24,
      renewalMonths: 0,
      notice: { noticeDays: 28, noticeMonths: 0 },
      cost: '94.00',
      costPeriod: 'month',
      currency: 'GBP',
    },
  },
  {
    name: 'Software subscription',
    text: `Order form
Provider: Papertrail Software
Customer no. C-009912
Effective date: 2026-05-01
Initial term: thirty-six months | Renewal term: twelve months
Fees: USD 1,350.00 per quarter
Set-up fee: USD 500.00
Payment is due within 30 days.
Either party may terminate with three months' written notice.`,
    expected: {
      provider: 'Papertrail Software',
      customerNumber: 'C-009912',
      startDate: '2026-05-01',
      minTermMonths: 36,
      renewalMonths: 12,
      notice: { noticeDays: 0, noticeMonths: 3 },
      cost: '1350.00',
      costPeriod: 'quarter',
      currency: 'USD',
    },
  },
  {
    name: 'Irish broadband with recognition noise',
    text: `Shannon Fibre Ltd
Custorner number: 55O1827
Start date: 04/05/2026
Minimurn term: l8 months
Month1y fee: €45.OO
Activation fee: €30
N0tice period: one month`,
    expected: {
      provider: 'Shannon Fibre Ltd',
      customerNumber: '5501827',
      minTermMonths: 18,
      notice: { noticeDays: 0, noticeMonths: 1 },
      cost: '45.00',
      costPeriod: 'month',
      currency: 'EUR',
    },
  },
  {
    name: 'Blank form with options',
    text: `Riverside Leisure Ltd
Choose your membership
Flex: minimum term 1 month, £45.00 per month
Saver: minimum term 12 months, £32.00 per month
Start date: __________
Notice period: 1 month`,
    expected: { provider: 'Riverside Leisure Ltd', notice: { noticeDays: 0, noticeMonths: 1 } },
  },
  {
    name: 'Receipt that is no contract',
    text: `Corner Shop
12/01/2027 14:02
Milk 1.20
Bread 2.10
Returns within 30 days`,
    expected: {},
  },
];
