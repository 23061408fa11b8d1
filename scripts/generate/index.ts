import { generateEmojiData } from './emoji';
import { generateKanjiDictionary } from './kanjiDictionary';
import { generateLanguageNames } from './languageNames';
import { generatePinyinDictionary } from './pinyinDictionary';
import { generateWordLists } from './wordLists/generateWordLists';

generateLanguageNames();
generateEmojiData();
generatePinyinDictionary();
generateKanjiDictionary();
void generateWordLists();
