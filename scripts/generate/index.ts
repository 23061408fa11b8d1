import { generateEmojiData } from './emoji';
import { generateKanjiDictionary } from './kanjiDictionary';
import { generateLanguageNames } from './languageNames';
import { generateLicenses } from './licenses';
import { generatePinyinDictionary } from './pinyinDictionary';
import { generateWordLists } from './wordLists/generateWordLists';

generateLanguageNames();
generateLicenses();
generateEmojiData();
generatePinyinDictionary();
generateKanjiDictionary();
generateWordLists();
