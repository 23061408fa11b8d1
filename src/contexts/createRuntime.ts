import type { i18n as I18n } from 'i18next';

import { UI_LANGUAGES } from '@/constants/languages';
import { selectPreferredLanguage } from '@/domain/languages/languageCodes';
import { createI18n, setUiLanguage } from '@/locales/i18n';
import { createStores, type Stores } from '@/persistence/stores';
import type { Services } from '@/services/services';

import { createEntitlementManager, type EntitlementManager } from './entitlementManager';
import { createModelManager, type ModelManager } from './modelManager';

/** The state that the three React roots share. An entry point creates it once. */
export interface Runtime {
  services: Services;
  stores: Stores;
  modelManager: ModelManager;
  entitlementManager: EntitlementManager;
  i18n: I18n;
}

export function createRuntime(services: Services): Runtime {
  const stores = createStores(services.storage);
  const modelManager = createModelManager(services);
  const entitlementManager = createEntitlementManager(services, stores.entitlement);
  const i18n = createI18n();

  function followPhoneLanguage(): void {
    setUiLanguage(i18n, selectPreferredLanguage(services.device.getLanguageTags(), UI_LANGUAGES));
  }

  followPhoneLanguage();
  // The keyboard keeps the process alive, so the phone's language can change while it runs.
  services.clock.onTimeChange(followPhoneLanguage);
  void modelManager.refreshModels();

  return { services, stores, modelManager, entitlementManager, i18n };
}
