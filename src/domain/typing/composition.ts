import type { Candidate, Composer } from '../composers/composer';
import type { TextTarget } from './textTarget';

/** The keys typed since the last commit, which `target` shows as composing text. */
export interface Composition {
  getInput(): string;
  /** Returns false, and changes nothing, if `key` does not belong to a composition. */
  addKey(key: string): boolean;
  deleteLastKey(): void;
  getCandidates(maxCount: number): Candidate[];
  /** Commits `candidate`. The keys that it does not consume stay in composition. */
  commitCandidate(candidate: Candidate): void;
  /** Commits the keys without converting them. */
  commitInput(): void;
  /** Commits what the user most likely meant, for punctuation or Translate. */
  commitBestText(): void;
  /** Leaves the composing text where it is, after the cursor has moved away from it. */
  abandonInput(): void;
}

/** `getComposer` runs at each key, so that a dictionary loads only once the user types. */
export function createComposition(
  target: TextTarget,
  getComposer: () => Composer | null,
): Composition {
  let input = '';

  function setInput(newInput: string): void {
    input = newInput;
    if (input === '') target.commitText('');
    else target.setComposingText(getComposer()?.getComposingText(input) ?? input);
  }

  function getCandidates(maxCount: number): Candidate[] {
    return input === '' ? [] : (getComposer()?.getCandidates?.(input, maxCount) ?? []);
  }

  function commitCandidate({ text, remainingInput }: Candidate): void {
    input = '';
    target.commitText(text);
    if (remainingInput !== '') setInput(remainingInput);
  }

  function commitInput(): void {
    if (input === '') return;
    commitCandidate({ text: getComposer()?.getCommitText(input) ?? input, remainingInput: '' });
  }

  return {
    getInput: () => input,
    getCandidates,
    commitCandidate,
    commitInput,
    addKey(key) {
      const composer = getComposer();
      // Chinese and Japanese have no case, so a capital stands for the Latin letter itself.
      const isLatinCapital = composer?.getCandidates !== undefined && /^[A-Z]$/.test(key);
      if (isLatinCapital || !composer?.acceptsKey(input, key)) return false;
      setInput(input + key);
      return true;
    },
    deleteLastKey: () => setInput(getComposer()?.deleteLastKey(input) ?? ''),
    commitBestText() {
      const [candidate] = input !== '' && getComposer()?.requiresConversion ? getCandidates(1) : [];
      if (candidate) commitCandidate(candidate);
      commitInput();
    },
    abandonInput() {
      if (input !== '') target.finishComposingText();
      input = '';
    },
  };
}
