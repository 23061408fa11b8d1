import type { ReactElement } from 'react';

import type { SourceLanguage } from '@/constants/languages';

import { IconTile } from './IconTile';

export function LanguageTile({ language }: { language: SourceLanguage }): ReactElement {
  if (language === 'auto') return <IconTile icon="sparkles-outline" />;
  return <IconTile text={language.toUpperCase()} />;
}
