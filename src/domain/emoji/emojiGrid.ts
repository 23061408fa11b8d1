import { EMOJI_CATEGORY_IDS, type EmojiCategoryId } from './emoji';
import type { EmojiChoice } from './emojiHistory';

export type EmojiSectionId = EmojiCategoryId | 'recent';

export const EMOJI_CELL_SIZE = 44;
const HEADER_HEIGHT = 28;

export interface EmojiGridRow {
  sectionId: EmojiSectionId;
  /** Empty for the header of a section. */
  choices: readonly EmojiChoice[];
  offset: number;
  height: number;
}

export interface EmojiGridSection {
  id: EmojiSectionId;
  /** The offset of the section's first row of emoji. */
  offset: number;
}

export interface EmojiGridLayout {
  rows: EmojiGridRow[];
  sections: EmojiGridSection[];
}

/** Lays out the non-empty sections. The first has no header, because its tab already names it. */
export function createEmojiGridLayout(
  recentChoices: readonly EmojiChoice[],
  catalogChoices: readonly EmojiChoice[],
  columnCount: number,
): EmojiGridLayout {
  const layout: EmojiGridLayout = { rows: [], sections: [] };
  let offset = 0;
  const addRow = (sectionId: EmojiSectionId, choices: EmojiChoice[], height: number): void => {
    layout.rows.push({ sectionId, choices, offset, height });
    offset += height;
  };
  const addSection = (id: EmojiSectionId, choices: readonly EmojiChoice[]): void => {
    if (choices.length === 0) return;
    if (offset > 0) addRow(id, [], HEADER_HEIGHT);
    layout.sections.push({ id, offset });
    for (let index = 0; index < choices.length; index += columnCount) {
      addRow(id, choices.slice(index, index + columnCount), EMOJI_CELL_SIZE);
    }
  };

  addSection('recent', recentChoices);
  for (const categoryId of EMOJI_CATEGORY_IDS) {
    addSection(
      categoryId,
      catalogChoices.filter((choice) => choice.emoji.categoryId === categoryId),
    );
  }
  return layout;
}

/** Returns the section whose header or rows are at the top of a grid scrolled by `scrollOffset`. */
export function getSectionIdAt(
  sections: readonly EmojiGridSection[],
  scrollOffset: number,
): EmojiSectionId | undefined {
  const passedSections = sections.filter(({ offset }) => offset - HEADER_HEIGHT <= scrollOffset);
  return (passedSections.at(-1) ?? sections[0])?.id;
}
