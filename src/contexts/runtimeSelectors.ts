import { LANGUAGE_CODES, type LanguageCode } from '@/constants/languages';
import { selectPreferredLanguage } from '@/domain/languages/languageCodes';
import { getDownloadedLanguages } from '@/domain/models/languageModel';
import {
  getActivePair,
  getFallbackLanguages,
  type LanguagePair,
  type PairLanguages,
} from '@/domain/pairs/languagePair';
import { getRemainingLiveCount } from '@/domain/pro/liveQuota';
import { getProLimits, type ProLimits } from '@/domain/pro/proLimits';
import type { Unsubscribe } from '@/services/subscription';
import { getTheme, type Theme } from '@/styles/themes';

import type { Runtime } from './createRuntime';

/** Calls `listener` whenever a selector in this file may return another value. */
export function subscribeToRuntime(
  { stores, modelManager, services }: Runtime,
  listener: () => void,
): Unsubscribe {
  const subscriptions = [
    stores.settings.subscribe(listener),
    stores.entitlement.subscribe(listener),
    stores.liveQuota.subscribe(listener),
    stores.pairs.subscribe(listener),
    modelManager.subscribe(listener),
    services.clock.onTimeChange(listener),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function selectProLimits({ stores, services }: Runtime): ProLimits {
  return getProLimits(stores.entitlement.getState(), services.clock.getNow());
}

export function selectRemainingLiveCount(runtime: Runtime): number {
  const quota = runtime.stores.liveQuota.getState();
  return getRemainingLiveCount(quota, selectProLimits(runtime), runtime.services.clock.getNow());
}

export function selectKeyboardTheme(runtime: Runtime): Theme {
  const { themeId } = runtime.stores.settings.getState();
  return getTheme(themeId, selectProLimits(runtime).hasAllThemes);
}

export function selectPhoneLanguage({ services }: Runtime): LanguageCode {
  return selectPreferredLanguage(services.device.getLanguageTags(), LANGUAGE_CODES);
}

export function selectActivePair(runtime: Runtime): LanguagePair | null {
  const { pairs, settings } = runtime.stores;
  return getActivePair(
    pairs.getState(),
    settings.getState().activePairId,
    selectProLimits(runtime),
  );
}

/** The active pair, or else the fallback languages. Null if the user must choose. */
export function selectDefaultLanguages(runtime: Runtime): PairLanguages | null {
  const { models } = runtime.modelManager.getState();
  return (
    selectActivePair(runtime) ??
    getFallbackLanguages(selectPhoneLanguage(runtime), getDownloadedLanguages(models))
  );
}
