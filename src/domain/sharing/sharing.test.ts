import fc from 'fast-check';

import { decodeBase64Url, encodeBase64Url } from './base64Url';
import { computeRetryDelayMs } from './channel';
import { formatInvitationUrl, isJoinUrl, parseInvitation } from './invitation';

const INVITATION = { shareId: 's'.repeat(22), token: 't'.repeat(43), key: 'k'.repeat(43) };

test('an invitation has its secrets in the fragment only', () => {
  const url = new URL(formatInvitationUrl('https://share.example', INVITATION));

  expect(url.origin + url.pathname + url.search).toBe('https://share.example/join');
  expect(parseInvitation(`rondo://join${url.hash}`)).toEqual(INVITATION);
});

test.each([
  ['rondo://join#damaged', true],
  ['rondo://joinery', false],
  ['rondo://reminder/join', false],
])('%s is a join link: %s', (url, expected) => {
  expect(isJoinUrl(url)).toBe(expected);
});

test('the retry delay doubles up to five minutes', () => {
  expect([1, 2, 3, 50].map((count) => computeRetryDelayMs(count, 0, 0))).toEqual([2_000, 4_000, 8_000, 300_000]);
});

test('the retry delay is at least what the server asked for', () => {
  expect(computeRetryDelayMs(1, 60_000, 0)).toBe(60_000);
});

test('base64url agrees with Node and decodes again', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 20_000, size: 'max' }), (bytes) => {
    expect(encodeBase64Url(bytes)).toBe(Buffer.from(bytes).toString('base64url'));
    expect(Buffer.from(bytes).equals(decodeBase64Url(encodeBase64Url(bytes)))).toBe(true);
  });

  fc.assert(property, { seed: 1, numRuns: 10 });
});
