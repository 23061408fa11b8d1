import { generateLanguageNames } from './languageNames';

generateLanguageNames();
