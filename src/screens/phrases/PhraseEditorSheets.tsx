import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native-gesture-handler';

import { Button } from '@/components/Button';
import { PromptSheet } from '@/components/PromptSheet';
import { Sheet } from '@/components/Sheet';
import { SheetHeader } from '@/components/SheetHeader';

import { PhraseForm } from './PhraseForm';
import type { PhraseEditor } from './usePhraseEditor';

interface PhraseEditorSheetsProps {
  editor: PhraseEditor;
  categories: string[];
}

/** The form and its two questions, one at a time. Declining a question returns to the form. */
export function PhraseEditorSheets({
  editor,
  categories,
}: PhraseEditorSheetsProps): ReactElement | null {
  const { t } = useTranslation();
  const textFieldRef = useRef<TextInput>(undefined);
  if (!editor.state) return null;
  const { phrase, draft, step, hasWriteFailed = false } = editor.state;

  function showForm(): void {
    editor.showStep('form');
  }

  function focusEmptyForm(): void {
    if (draft.text === '' && draft.category === '') textFieldRef.current?.focus();
  }

  return (
    <>
      <Sheet isOpen={step === 'form'} onOpened={focusEmptyForm} onClose={editor.requestClose}>
        <SheetHeader
          title={t(phrase ? 'phrases.form.editTitle' : 'phrases.form.addTitle')}
          onClose={editor.requestClose}
        />
        <PhraseForm
          textFieldRef={textFieldRef}
          initialDraft={draft}
          categories={categories}
          hasWriteFailed={hasWriteFailed}
          onChangeDraft={editor.changeDraft}
          onSave={editor.saveDraft}
        />
        {phrase && (
          <Button
            variant="dangerText"
            className="mt-1"
            label={t('phrases.form.delete')}
            onPress={() => editor.showStep('confirmDelete')}
          />
        )}
      </Sheet>
      <PromptSheet
        isOpen={step === 'confirmDiscard'}
        onClose={showForm}
        icon="create-outline"
        title={t('phrases.discard.title')}
        message={t('phrases.discard.message')}
        action={{
          label: t('phrases.discard.action'),
          variant: 'danger',
          onPress: editor.closeEditor,
        }}
        dismissLabel={t('phrases.discard.dismiss')}
      />
      <PromptSheet
        isOpen={step === 'confirmDelete'}
        onClose={showForm}
        icon="trash-outline"
        title={t('phrases.delete.title')}
        message={t('phrases.delete.message')}
        action={{ label: t('common.delete'), variant: 'danger', onPress: editor.confirmDeletion }}
      />
    </>
  );
}
