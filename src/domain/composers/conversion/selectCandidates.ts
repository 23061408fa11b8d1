import type { Candidate } from '../composer';

/** Returns the first `maxCount` of `candidates` that differ in their text. */
export function selectCandidates(candidates: readonly Candidate[], maxCount: number): Candidate[] {
  const candidatesByText = new Map<string, Candidate>();
  for (const candidate of candidates) {
    if (candidatesByText.size === maxCount) break;
    if (!candidatesByText.has(candidate.text)) candidatesByText.set(candidate.text, candidate);
  }
  return [...candidatesByText.values()];
}
