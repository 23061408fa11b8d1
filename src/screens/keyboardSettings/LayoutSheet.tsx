import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { SheetHeader } from '@/components/SheetHeader';
import type { KeyboardLayout } from '@/domain/layouts/keyboardLayout';
import { getLayoutOptions, getLetterRows } from '@/domain/layouts/layoutRegistry';
import { useLanguageNames } from '@/hooks/useLanguageNames';

function LayoutPreview({ layout }: { layout: KeyboardLayout }): ReactElement {
  const rows = getLetterRows(layout);
  const keyWidthPercent = 100 / Math.max(...rows.map((row) => row.length));
  return (
    // The key order never mirrors.
    <View aria-hidden className="gap-[3px]" style={{ direction: 'ltr' }}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row justify-center">
          {row.map((keyText) => (
            <View key={keyText} className="px-[1.5px]" style={{ width: `${keyWidthPercent}%` }}>
              <View className="h-6 items-center justify-center rounded bg-letter-key">
                <AppText variant="secondary" color="foreground" allowFontScaling={false}>
                  {keyText}
                </AppText>
              </View>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface LayoutSheetProps {
  selectedLayout: KeyboardLayout;
  onSelectLayout(layout: KeyboardLayout): void;
  onClose(): void;
}

/** Every layout of the language of `selectedLayout`, each with its letter keys. */
export function LayoutSheet({
  selectedLayout,
  onSelectLayout,
  onClose,
}: LayoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getLanguageName } = useLanguageNames();
  const { languageCode } = selectedLayout;

  return (
    <Sheet isOpen onClose={onClose}>
      <SheetHeader
        title={t('settings.keyboard.layoutTitle', { language: getLanguageName(languageCode) })}
        onClose={onClose}
      />
      <View role="radiogroup" className="gap-3">
        {getLayoutOptions(languageCode).map((layout) => {
          const isSelected = layout === selectedLayout;
          return (
            <Pressable
              key={layout.id}
              role="radio"
              aria-label={layout.name}
              aria-checked={isSelected}
              className={`gap-2 rounded-2xl border-2 bg-card p-3 active:opacity-70 ${isSelected ? 'border-accent' : 'border-card'}`}
              onPress={() => onSelectLayout(layout)}
            >
              <View className="flex-row items-center justify-between px-0.5">
                <AppText variant="strong" className="shrink">
                  {layout.name}
                </AppText>
                {isSelected && <Icon name="checkmark-circle" size={19} color="accent" />}
              </View>
              <LayoutPreview layout={layout} />
            </Pressable>
          );
        })}
      </View>
    </Sheet>
  );
}
