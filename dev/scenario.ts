import type { LanguageCode, SourceLanguage } from '@/constants/languages';
import { createRuntime, type Runtime } from '@/contexts/createRuntime';
import { createEntitlement, type PurchaseState } from '@/domain/pro/entitlement';
import { countLiveActivation } from '@/domain/pro/liveQuota';
import type { Settings } from '@/persistence/settingsSchema';
import type { NetworkState } from '@/services/network/network';

import { createFakeServices, type FakeServices } from './fakes/createFakeServices';

/** The state of a phone at the start of the preview or a test. It is plain JSON. */
export interface Scenario {
  /** Skips setup, the default pair and the default model. */
  isFreshInstall?: boolean;
  /** English → Spanish by default. The first pair is active. */
  pairs?: [SourceLanguage, LanguageCode][];
  /** Spanish by default. English is always present. */
  downloadedLanguages?: LanguageCode[];
  phrases?: { text: string; category: string }[];
  purchaseState?: PurchaseState;
  usedLiveCount?: number;
  networkState?: NetworkState;
  languageTag?: string;
  settings?: Partial<Settings>;
}

export interface FakeRuntime extends Runtime {
  services: FakeServices;
}

function seedStores({ stores, services }: FakeRuntime, scenario: Scenario): void {
  const { isFreshInstall, phrases = [], usedLiveCount = 0 } = scenario;
  const pairs = scenario.pairs ?? (isFreshInstall ? [] : [['en', 'es'] as const]);
  const now = services.clock.getNow();
  const createdAt = now.toISOString();

  stores.pairs.saveRecords(
    pairs.map(([sourceLang, targetLang], position) => {
      return { id: `pair-${position}`, sourceLang, targetLang, position, createdAt };
    }),
  );
  stores.phrases.saveRecords(
    phrases.map((phrase, position) => ({
      ...phrase,
      id: `phrase-${position}`,
      position,
      createdAt,
    })),
  );
  stores.settings.saveChanges({ onboardingDone: !isFreshInstall, ...scenario.settings });
  stores.liveQuota.saveChanges({
    ...countLiveActivation(stores.liveQuota.getState(), now),
    usedCount: usedLiveCount,
  });
  stores.entitlement.saveChanges(
    createEntitlement(services.billing.getStatus(), stores.entitlement.getState(), now),
  );
}

export function createFakeRuntime(scenario: Scenario = {}): FakeRuntime {
  const { isFreshInstall = false, downloadedLanguages = isFreshInstall ? [] : ['es'] } = scenario;
  const services = createFakeServices();
  downloadedLanguages.forEach((language) => services.translator.downloadedLanguages.add(language));
  services.keyboardSetup.setStatus({ isEnabled: !isFreshInstall, isSelected: !isFreshInstall });
  services.billing.state = scenario.purchaseState ?? 'none';
  services.network.state = scenario.networkState ?? 'unmetered';
  services.device.languageTags = [scenario.languageTag ?? 'en-US'];

  const runtime = { ...createRuntime(services), services };
  seedStores(runtime, scenario);
  return runtime;
}
