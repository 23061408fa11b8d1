import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import type { SourceLanguage } from '@/constants/languages';
import type { PairSide } from '@/domain/pairs/languagePair';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLanguageNames } from '@/hooks/useLanguageNames';

import type { SelectionViewModel } from './useSelectionViewModel';

interface LanguageButtonProps {
  side: PairSide;
  language: SourceLanguage;
  isIdentified?: boolean;
  onOpenPicker(side: PairSide): void;
}

function LanguageButton({
  side,
  language,
  isIdentified = false,
  onOpenPicker,
}: LanguageButtonProps): ReactElement {
  const { t } = useTranslation();
  const name = useLanguageNames().getLanguageName(language);
  return (
    <Pressable
      role="button"
      aria-label={t(`selection.${side}Label`, { language: name })}
      className="min-h-11 flex-row items-center justify-center gap-1 rounded-full bg-tint px-3 active:opacity-70"
      onPress={() => onOpenPicker(side)}
    >
      {isIdentified && <Icon name="sparkles" size={12} color="link" />}
      <AppText variant="label" color="link" numberOfLines={2} className="shrink text-center">
        {name}
      </AppText>
      <Icon name="chevron-down" size={14} color="link" />
    </Pressable>
  );
}

export function LanguageBar({ viewModel }: { viewModel: SelectionViewModel }): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { languages, textLanguage, openPicker } = viewModel;
  const sourceButton = (
    <LanguageButton
      side="source"
      language={textLanguage ?? 'auto'}
      isIdentified={languages.sourceLang === 'auto' && textLanguage !== undefined}
      onOpenPicker={openPicker}
    />
  );
  const targetButton = (
    <LanguageButton side="target" language={languages.targetLang} onOpenPicker={openPicker} />
  );

  return (
    <View className="-me-2.5 mb-3 flex-row items-center">
      <View className="flex-1 gap-1.5">
        {sourceButton}
        {hasLargeText && targetButton}
      </View>
      <IconButton
        icon={hasLargeText ? 'swap-vertical-outline' : 'swap-horizontal-outline'}
        color="link"
        iconSize={20}
        label={t('selection.swap')}
        disabled={!viewModel.canSwap}
        onPress={viewModel.swapDirection}
      />
      {!hasLargeText && <View className="flex-1">{targetButton}</View>}
      <IconButton
        icon="close"
        color="muted"
        label={t('common.close')}
        onPress={viewModel.closeSheet}
      />
    </View>
  );
}
