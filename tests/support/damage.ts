import * as fc from 'fast-check';

/** Set FUZZ_RUNS and FUZZ_SEED to search further than CI does. */
export const fuzzing = (numRuns) => ({
  seed: Number(process.env.FUZZ_SEED ?? 2026),
  numRuns: Number(process.env.FUZZ_RUNS ?? numRuns),
});

/** The bytes cut off anywhere, or with any one of them changed. */
export function damaged(bytes) {
  const place = fc.noBias(fc.nat(bytes.length - 1));
  return fc.oneof(
    { weight: 1, arbitrary: place.map((length) => Uint8Array.from(bytes.subarray(0, length))) },
    {
      weight: 5,
      arbitrary: fc
        .tuple(place, fc.integer({ min: 1, max: 255 }))
        .map(([at, mask]) => flipped(bytes, at, mask)),
    },
  );
}

export function flipped(bytes, at, mask) {
  const copy = Uint8Array.from(bytes);
  copy[at] ^= mask;
  return copy;
}
