import { joinNumberAndWord } from './joinNumberAndWord';

test('joins a day and its month', () => {
  expect(joinNumberAndWord('Wieder am 22. Februar')).toBe('Wieder am 22.\u00A0Februar');
});

test('leaves the space after a year', () => {
  expect(joinNumberAndWord('2027 or later')).toBe('2027 or later');
});
