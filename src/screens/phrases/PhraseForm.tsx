import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
// React Native's own ScrollView loses its gestures to the sheet on Android.
import { ScrollView, type TextInput } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FieldError } from '@/components/FieldError';
import { MAX_CATEGORY_LENGTH, MAX_PHRASE_LENGTH } from '@/constants/limits';
import { getCategoryKey } from '@/domain/phrases/categories';
import { cleanPhraseText, findPhraseErrors, type PhraseDraft } from '@/domain/phrases/phraseDraft';
import { countGraphemes } from '@/domain/text/graphemes';

import { FormField } from './FormField';

interface PhraseFormProps {
  textFieldRef: Ref<TextInput | undefined>;
  initialDraft: PhraseDraft;
  categories: string[];
  hasWriteFailed: boolean;
  onChangeDraft(draft: PhraseDraft): void;
  onSave(draft: PhraseDraft): void;
}

export function PhraseForm({
  textFieldRef,
  initialDraft,
  categories,
  hasWriteFailed,
  onChangeDraft,
  onSave,
}: PhraseFormProps): ReactElement {
  const { t } = useTranslation();
  // Props cross the sheet's portal one render late, which would reset a field's caret.
  const [draft, setDraft] = useState(initialDraft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const errors = findPhraseErrors(draft);
  const textError = errors.text === 'textEmpty' && !wasSubmitted ? undefined : errors.text;
  const categoryKey = getCategoryKey(draft.category);

  function changeDraft(changes: Partial<PhraseDraft>): void {
    const changedDraft = { ...draft, ...changes };
    setDraft(changedDraft);
    onChangeDraft(changedDraft);
  }

  function submitDraft(): void {
    setWasSubmitted(true);
    if (!errors.text && !errors.category) onSave(draft);
  }

  return (
    <View className="gap-4">
      <FormField
        multiline
        ref={textFieldRef}
        label={t('phrases.form.text')}
        placeholder={t('phrases.form.textPlaceholder')}
        value={draft.text}
        onChangeText={(text) => changeDraft({ text })}
        error={textError && t(`phrases.error.${textError}`, { maxLength: MAX_PHRASE_LENGTH })}
        counter={
          <AppText variant="secondary" color={errors.text === 'textTooLong' ? 'danger' : 'muted'}>
            {t('common.characterCount', {
              length: countGraphemes(cleanPhraseText(draft.text)),
              maxLength: MAX_PHRASE_LENGTH,
            })}
          </AppText>
        }
      />
      <View>
        <FormField
          label={t('phrases.form.category')}
          placeholder={t('phrases.form.categoryPlaceholder')}
          enterKeyHint="done"
          value={draft.category}
          onChangeText={(category) => changeDraft({ category })}
          onSubmitEditing={submitDraft}
          error={
            errors.category &&
            t(`phrases.error.${errors.category}`, { maxLength: MAX_CATEGORY_LENGTH })
          }
        />
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
        >
          <View role="radiogroup" className="flex-row gap-1.5 pt-1">
            {categories.map((category) => {
              const isSelected = getCategoryKey(category) === categoryKey;
              return (
                <Chip
                  key={category}
                  label={category}
                  isSelected={isSelected}
                  onPress={() => changeDraft({ category: isSelected ? '' : category })}
                />
              );
            })}
          </View>
        </ScrollView>
        <FieldError message={hasWriteFailed ? t('common.saveFailed') : undefined} />
      </View>
      <Button label={t('common.save')} onPress={submitDraft} />
    </View>
  );
}
