import type { ReactElement } from 'react';

import type { SourceLanguage } from '@/constants/languages';

import { IconTile } from './IconTile';

interface LanguageTileProps {
  language: SourceLanguage;
  isFilled?: boolean;
}

export function LanguageTile({ language, isFilled }: LanguageTileProps): ReactElement {
  if (language === 'auto') return <IconTile isFilled={isFilled} icon="sparkles-outline" />;
  return <IconTile isFilled={isFilled} text={language.toUpperCase()} />;
}
