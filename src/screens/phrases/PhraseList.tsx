import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { PhraseFailureNotice } from '@/components/PhraseFailureNotice';
import { SectionTitle } from '@/components/SectionTitle';
import { SortableList } from '@/components/SortableList';
import type { PhraseTranslator } from '@/contexts/phraseTranslator';
import { getModelsRoute } from '@/domain/models/modelsRoute';
import type { Phrase } from '@/domain/phrases/phrase';
import type { PhraseListItem } from '@/domain/phrases/phraseList';

import { PhraseRow } from './PhraseRow';

interface TranslationNoticeProps {
  translatesPhrases: boolean;
  phraseTranslator: PhraseTranslator | null;
}

/** Says what keeps the phrases from being translated, if anything does. */
function TranslationNotice({
  translatesPhrases,
  phraseTranslator,
}: TranslationNoticeProps): ReactElement {
  const { t } = useTranslation();
  if (phraseTranslator) {
    return (
      <PhraseFailureNotice
        phraseTranslator={phraseTranslator}
        onOpenModels={(languages) => router.navigate(getModelsRoute(languages))}
      />
    );
  }
  if (translatesPhrases) {
    return (
      <Notice
        icon="language"
        title={t('phrases.noLanguage.title')}
        detail={t('phrases.noLanguage.detail')}
        action={{
          label: t('phrases.noLanguage.action'),
          onPress: () => router.navigate('/pairs?add=1'),
        }}
      />
    );
  }
  return (
    <Notice
      icon="sparkles"
      iconColor="link"
      title={t('phrases.upsell.title')}
      detail={t('phrases.upsell.detail')}
      action={{ label: t('common.upgrade'), onPress: () => router.navigate('/upgrade') }}
    />
  );
}

interface PhraseListProps extends TranslationNoticeProps {
  items: PhraseListItem[];
  onEdit(phrase: Phrase): void;
  onMoveItem(fromIndex: number, toIndex: number): void;
}

/** Memoized, because each keystroke in the form renders the screen. */
export const PhraseList = memo(function PhraseList({
  items,
  translatesPhrases,
  phraseTranslator,
  onEdit,
  onMoveItem,
}: PhraseListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SortableList
      data={items}
      keyExtractor={(item) => item.key}
      initialNumToRender={12}
      ListHeaderComponent={
        <TranslationNotice
          translatesPhrases={translatesPhrases}
          phraseTranslator={phraseTranslator}
        />
      }
      renderItem={({ item, index }) =>
        item.kind === 'header' ? (
          <SectionTitle>{item.category || t('phrases.noCategory')}</SectionTitle>
        ) : (
          <PhraseRow
            phrase={item.phrase}
            index={index}
            isFirst={item.isFirst}
            isLast={item.isLast}
            phraseTranslator={phraseTranslator}
            onEdit={onEdit}
            onMoveItem={onMoveItem}
          />
        )
      }
      onMoveItem={onMoveItem}
    />
  );
});
