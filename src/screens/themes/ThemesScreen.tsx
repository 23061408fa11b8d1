import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { TileGrid } from '@/components/TileGrid';

import { ThemeTile } from './ThemeTile';
import { useThemesViewModel } from './useThemesViewModel';

export function ThemesScreen(): ReactElement {
  const { t } = useTranslation();
  const { options, selectOption } = useThemesViewModel();

  return (
    <Screen title={t('themes.title')}>
      <TileGrid minTileWidth={130} columnCounts={[4, 2]}>
        {options.map((option) => (
          <ThemeTile key={option.theme.id} {...option} onPress={() => selectOption(option)} />
        ))}
      </TileGrid>
    </Screen>
  );
}
