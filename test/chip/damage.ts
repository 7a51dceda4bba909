import fc from 'fast-check';

export const SEED = 9303;

/** Copies of `bytes` with up to four bytes overwritten, some of them also cut short. */
export function damaged(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const position = fc.nat(bytes.length - 1);
  const edits = fc.array(fc.tuple(position, fc.nat(255)), { minLength: 1, maxLength: 4 });
  const length = fc.oneof({ arbitrary: fc.constant(bytes.length), weight: 4 }, position);
  return fc.tuple(edits, length).map(([changes, end]) => {
    const copy = new Uint8Array(bytes);
    for (const [index, value] of changes) copy[index] = value;
    return copy.subarray(0, end);
  });
}
