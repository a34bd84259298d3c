import { PLAYER_COLORS } from '../../scoring/playerColors';
import type { Candidate } from './pickerState';

export function getCandidateColor({ number }: Candidate): { value: string; name: string } {
  const color = PLAYER_COLORS[number - 1];
  if (!color) throw new RangeError(`No player color for candidate number ${number}`);
  return color;
}

/** Returns a name such as "Marker 2, Sky". */
export function describeCandidate(candidate: Candidate): string {
  const kind = candidate.pointerId === null ? 'Marker' : 'Finger';
  return `${kind} ${candidate.number}, ${getCandidateColor(candidate).name}`;
}
