import type { Emoji, EmojiRecord } from './emoji';

const catalogsByVersion = new Map<number, readonly Emoji[]>();

function createCatalog(maxVersion: number): Emoji[] {
  const records: EmojiRecord[] = require('@/generated/emoji/catalog.json');
  return records.flatMap(
    ([text, categoryId, version, variants = [], skinVersion = 0], recordIndex) =>
      version > maxVersion
        ? []
        : [
            {
              text,
              categoryId,
              recordIndex,
              skinVariants: skinVersion > maxVersion ? [] : variants,
            },
          ],
  );
}

/** Returns, in Unicode's order, the emoji that a font of Emoji version `maxVersion` can draw. */
export function getEmojiCatalog(maxVersion: number): readonly Emoji[] {
  const catalog = catalogsByVersion.get(maxVersion) ?? createCatalog(maxVersion);
  catalogsByVersion.set(maxVersion, catalog);
  return catalog;
}
