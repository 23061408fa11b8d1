import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { getLatestOutcome, type TranslationOutcome } from '@/domain/translation/translationTask';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLanguageNames } from '@/hooks/useLanguageNames';
import { useTranslationMessages } from '@/hooks/useTranslationMessages';

import { useSession, useSessionValue } from '../session/sessionContext';
import { getMessageBox } from '../session/sessionCore';

export interface ResultViewModel {
  /** The latest translation, which in Live can belong to an earlier text. */
  outcome: TranslationOutcome | null;
  isStale: boolean;
  isPending: boolean;
  hasLanguages: boolean;
  canTranslate: boolean;
  /** Stands in for the translation while there is none. */
  placeholder: string;
  warning: string | null;
  attribution: string;
}

/** The translation of the current mode's box. Most keystrokes do not re-render its users. */
export function useResultViewModel(): ResultViewModel {
  const { t } = useTranslation();
  const session = useSession();
  const { getLanguageName } = useLanguageNames();
  const { attribution, describeFailure, describeWarning } = useTranslationMessages();
  const languages = useSessionValue(session.languages.getShownLanguages);
  const state = useStore(session.translationTask.store);
  const { isBlank, isTooLong, isStale } = useStore(
    useSessionValue(getMessageBox).store,
    useShallow(({ text, graphemeCount }) => ({
      isBlank: !/\S/.test(text),
      isTooLong: graphemeCount > MAX_MESSAGE_LENGTH,
      isStale: state.status !== 'success' || state.request.text !== text,
    })),
  );

  const outcome = getLatestOutcome(state);
  const isPending = state.status === 'pending';
  const [firstWarning] = outcome?.warnings ?? [];
  const warning = firstWarning ? describeWarning(firstWarning) : null;
  useAnnouncement(outcome && [outcome.text, warning].filter(Boolean).join('. '));

  function getPlaceholder(): string {
    if (!languages) return t('keyboard.box.noLanguages');
    if (isTooLong) return describeFailure({ code: 'textTooLong' }).detail;
    if (isPending) return t('keyboard.box.translating');
    return t('keyboard.box.previewPlaceholder', {
      language: getLanguageName(languages.targetLang),
    });
  }

  return {
    outcome,
    isStale,
    isPending,
    hasLanguages: languages !== null,
    canTranslate: !isBlank && !isTooLong,
    placeholder: getPlaceholder(),
    warning,
    attribution,
  };
}
