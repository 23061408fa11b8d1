import { router } from 'expo-router';

import { selectKeyboardTheme } from '@/contexts/runtimeSelectors';
import { useProLimits } from '@/hooks/useProLimits';
import { useRuntimeValue } from '@/hooks/useRuntimeValue';
import { useSaveSettings } from '@/hooks/useSaveSettings';
import { THEMES, type Theme } from '@/styles/themes';

export interface ThemeOption {
  theme: Theme;
  isSelected: boolean;
  isLocked: boolean;
}

interface ThemesViewModel {
  options: ThemeOption[];
  selectOption(option: ThemeOption): void;
}

export function useThemesViewModel(): ThemesViewModel {
  const { hasAllThemes } = useProLimits();
  const selectedTheme = useRuntimeValue(selectKeyboardTheme);
  const saveSettings = useSaveSettings();

  return {
    options: THEMES.map((theme) => ({
      theme,
      isSelected: theme.id === selectedTheme.id,
      isLocked: theme.proOnly && !hasAllThemes,
    })),
    selectOption({ theme, isSelected, isLocked }) {
      if (isLocked) router.navigate('/upgrade');
      // While Pro has lapsed, the selected default must not overwrite the stored Pro theme.
      else if (!isSelected) saveSettings({ themeId: theme.id });
    },
  };
}
