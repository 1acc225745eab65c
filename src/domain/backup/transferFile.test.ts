import { normalizePassphrase, validateNewPassphrase } from './transferFile';

test.each([
  ['nine char', 'nine char', 'tooShort'],
  ['short     ', 'short     ', 'tooShort'],
  ['ten chars!', 'ten chars?', 'mismatch'],
  ['ten chars!', 'ten chars!', null],
])('the passphrase %j repeated as %j gives %s', (passphrase, repetition, expectedProblem) => {
  expect(validateNewPassphrase(passphrase, repetition)).toBe(expectedProblem);
});

test('a composed and a decomposed accent are the same passphrase', () => {
  expect(normalizePassphrase('Ku\u0308hlschrank ')).toBe(normalizePassphrase('K\u00fchlschrank'));
});
