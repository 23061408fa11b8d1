import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LanguageCode } from '@/constants/languages';
import type { ModelsState } from '@/contexts/modelManager';
import { useRuntime } from '@/contexts/runtime';
import { useShowToast } from '@/contexts/toast';
import { getModelSections, type ModelSection } from '@/domain/models/modelSections';
import { parseLanguageList } from '@/domain/models/modelsRoute';
import { getPairLanguageCodes } from '@/domain/pairs/languagePair';
import { useLanguageNames } from '@/hooks/useLanguageNames';
import { useLanguageSearch } from '@/hooks/useLanguageSearch';
import { useModelDownload, type ModelDownload } from '@/hooks/useModelDownload';
import { useModels } from '@/hooks/useModels';
import { useSaveSettings } from '@/hooks/useSaveSettings';
import { useSettings } from '@/hooks/useSettings';

interface PendingDeletion {
  language: LanguageCode;
  pairCount: number;
}

export interface ModelsViewModel {
  status: ModelsState['status'];
  refreshModels(): void;
  query: string;
  setQuery(query: string): void;
  sections: ModelSection[];
  isWifiOnly: boolean;
  setWifiOnly(isWifiOnly: boolean): void;
  download: ModelDownload;
  /** Asks first if a saved pair uses the model, or offline, where Undo cannot download it. */
  requestDeletion(language: LanguageCode): void;
  pendingDeletion: PendingDeletion | null;
  confirmDeletion(): void;
  cancelDeletion(): void;
}

export function useModelsViewModel(): ModelsViewModel {
  const { t } = useTranslation();
  const { stores, modelManager } = useRuntime();
  const { language: languageParameter = '' } = useLocalSearchParams();
  const { status, models } = useModels();
  const { getLanguageName } = useLanguageNames();
  const { wifiOnlyDownloads } = useSettings();
  const saveSettings = useSaveSettings();
  const showToast = useShowToast();
  const download = useModelDownload();
  const { requestDownload, isOffline } = download;
  const [query, setQuery] = useState('');
  const [pendingDeletion, setPendingDeletion] = useState<PendingDeletion | null>(null);
  const matches = useLanguageSearch(query);

  // A search left from an earlier visit would hide the language that the keyboard links to.
  const languageList = String(languageParameter);
  const [openedLanguageList, setOpenedLanguageList] = useState(languageList);
  if (languageList !== openedLanguageList) {
    setOpenedLanguageList(languageList);
    setQuery('');
  }

  useEffect(() => void modelManager.refreshModels(), [modelManager]);

  const deleteModel = useCallback(
    async (languageCode: LanguageCode): Promise<void> => {
      const language = getLanguageName(languageCode);
      const undoAction = {
        label: t('models.undo'),
        onPress: (): void => void requestDownload([languageCode]),
      };
      try {
        await modelManager.removeModel(languageCode);
        showToast({
          message: t('models.deleted', { language }),
          action: isOffline ? undefined : undoAction,
        });
      } catch {
        showToast({ message: t('models.deleteFailed', { language }) });
      }
    },
    [t, modelManager, getLanguageName, showToast, requestDownload, isOffline],
  );

  const requestDeletion = useCallback(
    (language: LanguageCode): void => {
      const pairCount = stores.pairs
        .getState()
        .filter((pair) => getPairLanguageCodes(pair).includes(language)).length;
      if (pairCount > 0 || isOffline) setPendingDeletion({ language, pairCount });
      else void deleteModel(language);
    },
    [stores, deleteModel, isOffline],
  );

  return {
    status,
    refreshModels: () => void modelManager.refreshModels(),
    query,
    setQuery,
    sections: getModelSections(models, matches, parseLanguageList(languageList)),
    isWifiOnly: wifiOnlyDownloads,
    setWifiOnly: (isWifiOnly) => saveSettings({ wifiOnlyDownloads: isWifiOnly }),
    download,
    requestDeletion,
    pendingDeletion,
    confirmDeletion() {
      setPendingDeletion(null);
      if (pendingDeletion) void deleteModel(pendingDeletion.language);
    },
    cancelDeletion: () => setPendingDeletion(null),
  };
}
