import { match } from 'ts-pattern';

import { createEdgeCaseSample } from './createEdgeCaseSample';
import { createSmallSample } from './createSmallSample';
import { generateHistory } from './generateHistory';
import type { Sample } from './sample';

export { generateHistory };

export const SAMPLE_NAMES = ['small', 'edge-cases', 'large'] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

/** Returns the same players and games on every call, with timestamps relative to `now`. */
export function createSample(name: SampleName, now: number): Sample {
  return match(name)
    .with('small', () => createSmallSample(now))
    .with('edge-cases', () => createEdgeCaseSample(now))
    .with('large', () => generateHistory({ gameCount: 10_000, seed: 1, now }))
    .exhaustive();
}
