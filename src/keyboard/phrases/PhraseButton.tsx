import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PendingTranslation } from '@/components/PendingTranslation';
import type { PhraseTranslator } from '@/contexts/phraseTranslator';
import type { Phrase } from '@/domain/phrases/phrase';
import { usePhraseTranslation } from '@/hooks/usePhraseTranslation';

interface PhraseButtonProps {
  phrase: Phrase;
  phraseTranslator: PhraseTranslator | null;
  onInsertText(text: string): void;
}

/** A tap inserts exactly the text of the first line, so the row is disabled while it is pending. */
export const PhraseButton = memo(function PhraseButton({
  phrase,
  phraseTranslator,
  onInsertText,
}: PhraseButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isPending, translatedText, note } = usePhraseTranslation(phraseTranslator, phrase);
  const insertedText = translatedText ?? phrase.text;

  return (
    <Pressable
      role="button"
      aria-busy={isPending}
      accessibilityHint={t('phrases.panel.insertHint')}
      disabled={isPending}
      className="min-h-12 flex-row items-center gap-3 px-4 py-1.5 active:bg-border"
      onPress={() => onInsertText(insertedText)}
    >
      <View className="flex-1">
        {isPending ? (
          <PendingTranslation className="h-[22px]" />
        ) : (
          <AppText variant="result" numberOfLines={2} className="max-w-full self-start">
            {insertedText}
          </AppText>
        )}
        {(isPending || translatedText !== undefined) && (
          <AppText variant="secondary" numberOfLines={1} className="max-w-full self-start">
            {phrase.text}
          </AppText>
        )}
        {note !== undefined && (
          <AppText variant="secondary" color="warning">
            {note}
          </AppText>
        )}
      </View>
      <Icon name="arrow-up" size={19} color={isPending ? 'border' : 'link'} />
    </Pressable>
  );
});
