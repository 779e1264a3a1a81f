import fc from 'fast-check';

export const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const SAMPLE_COUNT = Number(process.env.BAD_INPUT_SAMPLE_COUNT ?? 40);

/** Draws `sampleFactor` times SAMPLE_COUNT values. `label` gives each caller its own sequence under one SEED. */
export function drawSamples<Value>(
  arbitrary: fc.Arbitrary<Value>,
  label: string,
  sampleFactor = 1,
): Value[] {
  return fc.sample(arbitrary, {
    seed: SEED + fc.hash(label),
    numRuns: Math.ceil(SAMPLE_COUNT * sampleFactor),
    unbiased: true,
  });
}
