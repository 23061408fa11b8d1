import { z } from 'zod/v3';

import { LANGUAGE_CODES } from '@/constants/languages';
import type { LanguagePair } from '@/domain/pairs/languagePair';
import type { Phrase, PhraseTranslation } from '@/domain/phrases/phrase';
import { PURCHASE_STATES, type Entitlement } from '@/domain/pro/entitlement';
import type { LiveQuota } from '@/domain/pro/liveQuota';

import type { Schema } from './parseStoredJson';

const languageCodeSchema = z.enum(LANGUAGE_CODES);

/** A damaged position or date takes a default, so that the user's content is kept. */
const orderedRecordShape = {
  id: z.string().min(1),
  position: z.number().int().safe().catch(0),
  createdAt: z.string().datetime().catch(new Date(0).toISOString()),
};

export const pairSchema: Schema<LanguagePair> = z
  .object({
    ...orderedRecordShape,
    sourceLang: languageCodeSchema.or(z.literal('auto')),
    targetLang: languageCodeSchema,
  })
  .refine((pair) => pair.sourceLang !== pair.targetLang);

export const phraseSchema: Schema<Phrase> = z.object({
  ...orderedRecordShape,
  text: z.string().min(1),
  category: z.string().catch(''),
});

export const phraseTranslationSchema: Schema<PhraseTranslation> = z.object({
  phraseId: z.string().min(1),
  targetLang: languageCodeSchema,
  text: z.string(),
  sourceHash: z.string(),
});

export const entitlementSchema: Schema<Entitlement> = z.object({
  isPro: z.boolean().catch(false),
  state: z.enum(PURCHASE_STATES).catch('none'),
  productId: z.string().nullable().catch(null),
  purchaseToken: z.string().nullable().catch(null),
  verifiedAt: z.string().datetime().nullable().catch(null),
});

export const liveQuotaSchema: Schema<LiveQuota> = z.object({
  date: z.string().catch(''),
  usedCount: z.number().int().safe().nonnegative().catch(0),
});
