import type { Composer, ComposerId } from './composer';

const COMPOSER_LOADERS: Readonly<Record<ComposerId, () => Composer>> = {
  hangul: () => require('./hangulComposer').hangulComposer,
  telex: () => require('./telex/telexComposer').telexComposer,
  romaji: () => require('./romaji/romajiComposer').romajiComposer,
  pinyin: () => require('./pinyin/pinyinComposer').pinyinComposer,
};

/** Evaluates the composer's module, library and dictionary on the first call for `id`. */
export function getComposer(id: ComposerId): Composer {
  return COMPOSER_LOADERS[id]();
}
