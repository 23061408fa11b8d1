import { loadModule } from 'hunspell-asm';

import type { SuggestionLanguage } from '@/domain/spelling/spellingLanguages';
import type { WordList } from '@/domain/spelling/wordTrie';

import { writeGeneratedFile } from '../writeGeneratedFile';
import { collectWords } from './collectWords';
import { withDictionaries } from './dictionary';
import { encodeWordTrie } from './encodeWordTrie';
import { findOffensiveWords } from './offensiveWords';
import { WORD_LIST_SOURCES } from './wordListSources';

async function writeWordLists(languageCodes: readonly SuggestionLanguage[]): Promise<void> {
  const hunspellFactory = await loadModule();
  for (const languageCode of languageCodes) {
    const { dictionaryNames } = WORD_LIST_SOURCES[languageCode];
    const words = dictionaryNames
      ? withDictionaries(hunspellFactory, dictionaryNames, (isCorrect) =>
          collectWords(languageCode, isCorrect),
        )
      : collectWords(languageCode, () => true);
    const wordList: WordList = {
      ...encodeWordTrie(words),
      offensiveWords: findOffensiveWords(languageCode, words.keys()),
    };
    writeGeneratedFile(`wordLists/${languageCode}.json`, wordList);
  }
}

void writeWordLists(process.argv.slice(2) as SuggestionLanguage[]);
