import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Hunspell, HunspellFactory } from 'hunspell-asm';

export type IsCorrect = (word: string) => boolean;

function loadHunspell(factory: HunspellFactory, dictionaryName: string): Hunspell {
  const directory = path.dirname(require.resolve(`dictionary-${dictionaryName}`));
  const mountFile = (fileName: string): string =>
    factory.mountBuffer(readFileSync(path.join(directory, fileName)));
  return factory.create(mountFile('index.aff'), mountFile('index.dic'));
}

/** Calls `applyCheck` with a check that passes if any of the dictionaries accepts a word. */
export function withDictionaries<Result>(
  factory: HunspellFactory,
  dictionaryNames: readonly string[],
  applyCheck: (isCorrect: IsCorrect) => Result,
): Result {
  const dictionaries = dictionaryNames.map((name) => loadHunspell(factory, name));
  const result = applyCheck((word) => dictionaries.some((dictionary) => dictionary.spell(word)));
  dictionaries.forEach((dictionary) => dictionary.dispose());
  return result;
}
