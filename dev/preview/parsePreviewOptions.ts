import { SAMPLE_NAMES, type SampleName } from '../samples/createSample';

export interface PreviewOptions {
  device: string;
  sample: SampleName | null;
  isPersistent: boolean;
}

/** Throws if a parameter in `queryString` has an unknown value. */
export function parsePreviewOptions(queryString: string): PreviewOptions {
  const parameters = new URLSearchParams(queryString);

  function parseChoice<Choice extends string>(
    name: string,
    choices: readonly Choice[],
  ): Choice | null {
    const value = parameters.get(name);
    if (value === null) return null;
    const choice = choices.find((candidate) => candidate === value);
    if (choice) return choice;
    throw new Error(`Unknown ${name} "${value}". Expected one of: ${choices.join(', ')}.`);
  }

  return {
    device: parameters.get('device') ?? 'default',
    sample: parseChoice('sample', SAMPLE_NAMES),
    isPersistent: parseChoice('persist', ['on', 'off']) !== 'off',
  };
}
