import { computeAnnualCost, parseAmount } from './money';

test.each([
  ['1.234,56', '1234.56'],
  ['1,234.56', '1234.56'],
  ['1 234,56', '1234.56'],
  ["1'234.50", '1234.50'],
  ['1.234.567', '1234567.00'],
  ['1234', '1234.00'],
  ['12,5', '12.50'],
  [',99', '0.99'],
  ['12,-', '12.00'],
  [' 39.99 € ', '39.99'],
])('"%s" is the amount %s', (text, amount) => {
  expect(parseAmount(text)).toEqual({ status: 'valid', amount });
});

test.each(['1.234', '1,234', '999.999'])('"%s" is ambiguous', (text) => {
  expect(parseAmount(text)).toEqual({ status: 'ambiguous' });
});

test.each(['', '-5', 'ten', '1e3', '1,23,45', '1.234.56', '0.125', '1234567890'])('"%s" is invalid', (text) => {
  expect(parseAmount(text)).toEqual({ status: 'invalid' });
});

test.each([
  ['month', '1.2'],
  ['quarter', '0.4'],
  ['year', '0.1'],
] as const)('0.10 a %s is exactly %s a year', (costPeriod, expected) => {
  expect(computeAnnualCost({ cost: '0.10', costPeriod }).toFixed()).toBe(expected);
});
