import {
  buildContractFields,
  createEmptyContractDraft,
  getContractDraft,
  validateContractDraft,
} from './contractDraft';
import { TODAY } from '../../../test/builders';
import { buildContractDraft, buildContractReminder } from '../../../test/contractBuilders';

test('a new contract needs a title and all four terms', () => {
  expect(validateContractDraft(createEmptyContractDraft(TODAY, 'EUR'), TODAY)).toEqual({
    title: 'titleMissing',
    startDate: 'startDateMissing',
    minTermMonths: 'minTermMissing',
    renewalMonths: 'renewalMissing',
    notice: 'noticeMissing',
  });
});

test.each([
  [{ cost: '1.234' }, { cost: 'costAmbiguous' }],
  [{ cost: 'a lot' }, { cost: 'costInvalid' }],
  [{ costPeriod: null }, { costPeriod: 'costPeriodMissing' }],
  [{ currency: 'EU' }, { currency: 'currencyInvalid' }],
  [{ providerEmail: 'a@example.com, b@example.com' }, { providerEmail: 'emailInvalid' }],
  [{ provider: 'x'.repeat(121) }, { provider: 'textTooLong' }],
  [{ minTermMonths: 0 }, { minTermMonths: 'invalidValue' }],
])('an invalid field is named (%#)', (fields, errors) => {
  expect(validateContractDraft(buildContractDraft(fields), TODAY)).toEqual(errors);
});

test('an empty cost is stored as zero', () => {
  expect(buildContractFields(buildContractDraft({ cost: ' ' })).cost).toBe('0');
});

test('a stored contract passes through its draft unchanged', () => {
  const reminder = buildContractReminder({ contractType: 'gym', holderName: 'Lena', noticeDays: 10 });

  expect({ ...buildContractFields(getContractDraft(reminder)), cancelledEndDate: null }).toEqual(reminder.contract);
});
