import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/Chip';

interface CategoryChipsProps {
  categories: string[];
  selectedCategory: string | null;
  onSelectCategory(category: string | null): void;
  isVertical: boolean;
}

export function CategoryChips({
  categories,
  selectedCategory,
  onSelectCategory,
  isVertical,
}: CategoryChipsProps): ReactElement {
  const { t } = useTranslation();

  function getLabel(category: string | null): string {
    if (category === null) return t('phrases.allCategories');
    return category || t('phrases.noCategory');
  }

  return (
    // A horizontal FlatList takes its direction from `I18nManager`, which can differ from the UI's.
    <ScrollView
      role="radiogroup"
      horizontal={!isVertical}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerClassName={isVertical ? '' : 'gap-1.5'}
    >
      {[null, ...categories].map((category) => (
        <Chip
          key={JSON.stringify(category)}
          label={getLabel(category)}
          isSelected={category === selectedCategory}
          onPress={() => onSelectCategory(category)}
        />
      ))}
    </ScrollView>
  );
}
