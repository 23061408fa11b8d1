import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import type { EmojiGridSection, EmojiSectionId } from '@/domain/emoji/emojiGrid';

export const TAB_BAR_HEIGHT = 44;
const LABELED_SEARCH_WIDTH = 92;
const MIN_TAB_WIDTH = 28;

const SECTION_ICONS = {
  recent: 'time',
  smileys: 'happy',
  people: 'people',
  nature: 'paw',
  food: 'pizza',
  travel: 'airplane',
  activities: 'football',
  objects: 'bulb',
  symbols: 'heart',
  flags: 'flag',
} as const satisfies Record<EmojiSectionId, IconName>;

interface EmojiTabBarProps {
  width: number;
  sections: readonly EmojiGridSection[];
  selectedSectionId: EmojiSectionId | undefined;
  onSelectSection(section: EmojiGridSection): void;
  onOpenSearch(): void;
}

/** Every tab stays in view: where they need the room, the Search pill shows only its icon. */
export function EmojiTabBar({
  width,
  sections,
  selectedSectionId,
  onSelectSection,
  onOpenSearch,
}: EmojiTabBarProps): ReactElement {
  const { t } = useTranslation();
  const hasSearchLabel = width >= LABELED_SEARCH_WIDTH + sections.length * MIN_TAB_WIDTH;
  return (
    <View className="flex-row" style={{ width, height: TAB_BAR_HEIGHT }}>
      <Pressable
        role="button"
        aria-label={t('emoji.searchLabel')}
        className="justify-center px-0.5 active:opacity-60"
        onPress={onOpenSearch}
      >
        <View className="h-[34px] flex-row items-center gap-1.5 rounded-full bg-letter-key px-3">
          <Icon name="search-outline" size={16} color="muted" />
          {hasSearchLabel && (
            <AppText variant="label" color="muted" numberOfLines={1} allowFontScaling={false}>
              {t('emoji.search')}
            </AppText>
          )}
        </View>
      </Pressable>
      <View role="tablist" className="flex-1 flex-row">
        {sections.map((section) => {
          const isSelected = section.id === selectedSectionId;
          const icon = SECTION_ICONS[section.id];
          return (
            <Pressable
              key={section.id}
              role="tab"
              aria-label={t(`emoji.sections.${section.id}`)}
              aria-selected={isSelected}
              className="flex-1 items-center justify-center active:opacity-60"
              onPress={() => onSelectSection(section)}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={19}
                color={isSelected ? 'accent' : 'muted'}
              />
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
