import { z } from 'zod/v3';

import type { LanguagePair } from '@/domain/pairs/languagePair';
import type { Phrase, PhraseTranslation } from '@/domain/phrases/phrase';
import type { Entitlement } from '@/domain/pro/entitlement';
import type { LiveQuota } from '@/domain/pro/liveQuota';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { createCollectionStore, type CollectionStore } from './collectionStore';
import {
  entitlementSchema,
  liveQuotaSchema,
  pairSchema,
  phraseSchema,
  phraseTranslationSchema,
} from './recordSchemas';
import { settingsSchema, type Settings } from './settingsSchema';
import { createValueStore, type ValueStore } from './valueStore';

/** A change that old data does not satisfy needs a new version, a migration and a fixture. */
export const STORAGE_FORMAT_VERSION = 1;

export interface Stores {
  settings: ValueStore<Settings>;
  entitlement: ValueStore<Entitlement>;
  liveQuota: ValueStore<LiveQuota>;
  /** In position order. */
  pairs: CollectionStore<LanguagePair>;
  /** In position order. */
  phrases: CollectionStore<Phrase>;
  phraseTranslations: CollectionStore<PhraseTranslation>;
}

function comparePositions(first: { position: number }, second: { position: number }): number {
  return first.position - second.position;
}

export function createStores(storage: KeyValueStorage): Stores {
  const instance = storage.openInstance('app');

  const format = createValueStore(
    instance,
    'format',
    z.object({ version: z.number().int().safe().catch(0) }),
  );
  if (format.getState().version === 0) format.applyChanges({ version: STORAGE_FORMAT_VERSION });

  return {
    settings: createValueStore(instance, 'settings', settingsSchema),
    entitlement: createValueStore(instance, 'entitlement', entitlementSchema),
    liveQuota: createValueStore(instance, 'liveQuota', liveQuotaSchema),
    pairs: createCollectionStore<LanguagePair>(storage, {
      name: 'pairs',
      schema: pairSchema,
      getKey: (pair) => pair.id,
      compareRecords: comparePositions,
    }),
    phrases: createCollectionStore<Phrase>(storage, {
      name: 'phrases',
      schema: phraseSchema,
      getKey: (phrase) => phrase.id,
      compareRecords: comparePositions,
    }),
    phraseTranslations: createCollectionStore(storage, {
      name: 'phraseTranslations',
      schema: phraseTranslationSchema,
      getKey: (translation) => `${translation.phraseId}:${translation.targetLang}`,
    }),
  };
}
