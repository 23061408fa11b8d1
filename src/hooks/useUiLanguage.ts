import { useTranslation } from 'react-i18next';

import type { UiLanguage } from '@/constants/languages';

export function useUiLanguage(): UiLanguage {
  // Only setUiLanguage changes the language, and it takes a UiLanguage.
  return useTranslation().i18n.language as UiLanguage;
}
