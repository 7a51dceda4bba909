import { createHash } from 'node:crypto';

import { drawGuilloche } from './guilloche';

function patternFor(seed: number) {
  const fingerprint = createHash('sha256').update(String(seed)).digest('hex');
  return Object.values(drawGuilloche(fingerprint, 340)).join('');
}

it('draws the same pattern for the same fingerprint', () => {
  expect(patternFor(1)).toBe(patternFor(1));
});

it('draws 50 patterns for 50 fingerprints', () => {
  const patterns = Array.from({ length: 50 }, (_, seed) => patternFor(seed));

  expect(new Set(patterns).size).toBe(50);
});

it('writes only commands and plain numbers, as a phone’s SVG parser needs', () => {
  expect(patternFor(1)).not.toMatch(/[^MCS\d .-]/);
});
