import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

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
    <FlatList
      role="radiogroup"
      horizontal={!isVertical}
      data={[null, ...categories]}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerClassName={isVertical ? '' : 'gap-1.5'}
      renderItem={({ item: category }) => (
        <Chip
          label={getLabel(category)}
          isSelected={category === selectedCategory}
          onPress={() => onSelectCategory(category)}
        />
      )}
    />
  );
}
