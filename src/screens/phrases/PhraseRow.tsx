import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText } from '@/components/AppText';
import { PendingTranslation } from '@/components/PendingTranslation';
import { DragHandle, SortableRow } from '@/components/SortableList';
import type { PhraseTranslator } from '@/contexts/phraseTranslator';
import type { Phrase } from '@/domain/phrases/phrase';
import { usePhraseTranslation } from '@/hooks/usePhraseTranslation';

interface PhraseRowProps {
  phrase: Phrase;
  index: number;
  isFirst: boolean;
  isLast: boolean;
  phraseTranslator: PhraseTranslator | null;
  onEdit(phrase: Phrase): void;
  onMoveItem(fromIndex: number, toIndex: number): void;
}

export const PhraseRow = memo(function PhraseRow({
  phrase,
  index,
  phraseTranslator,
  onEdit,
  onMoveItem,
  ...segmentProps
}: PhraseRowProps): ReactElement {
  const { t } = useTranslation();
  const { isPending, translatedText, note } = usePhraseTranslation(phraseTranslator, phrase);

  return (
    <SortableRow {...segmentProps}>
      <Pressable
        role="button"
        accessibilityHint={t('phrases.editHint')}
        className="min-h-[58px] flex-1 justify-center py-2 ps-4 active:opacity-60"
        onPress={() => onEdit(phrase)}
      >
        <AppText variant="strong" numberOfLines={3} className="max-w-full self-start">
          {phrase.text}
        </AppText>
        {isPending && <PendingTranslation className="h-[18px]" />}
        {translatedText !== undefined && (
          <AppText
            variant="secondary"
            color="link"
            numberOfLines={3}
            className="max-w-full self-start"
          >
            {translatedText}
          </AppText>
        )}
        {note !== undefined && (
          <AppText variant="secondary" color="warning">
            {note}
          </AppText>
        )}
      </Pressable>
      <DragHandle
        label={t('phrases.reorder', { phrase: phrase.text })}
        onMoveBy={(offset) => onMoveItem(index, index + offset)}
      />
    </SortableRow>
  );
});
