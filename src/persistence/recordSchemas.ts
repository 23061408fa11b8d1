import { z } from 'zod';

import { LANGUAGE_CODES } from '@/constants/languages';
import type { LanguagePair } from '@/domain/pairs/languagePair';
import type { Phrase, PhraseTranslation } from '@/domain/phrases/phrase';
import { PURCHASE_STATES, type Entitlement } from '@/domain/pro/entitlement';
import type { LiveQuota } from '@/domain/pro/liveQuota';

const languageCodeSchema = z.enum(LANGUAGE_CODES);

/** A damaged position or date takes a default, so that the user's content is kept. */
const orderedRecordShape = {
  id: z.string().min(1),
  position: z.int().catch(0),
  createdAt: z.iso.datetime().catch(new Date(0).toISOString()),
};

export const pairSchema: z.ZodType<LanguagePair> = z
  .object({
    ...orderedRecordShape,
    sourceLang: languageCodeSchema.or(z.literal('auto')),
    targetLang: languageCodeSchema,
  })
  .refine((pair) => pair.sourceLang !== pair.targetLang);

export const phraseSchema: z.ZodType<Phrase> = z.object({
  ...orderedRecordShape,
  text: z.string().min(1),
  category: z.string().catch(''),
});

export const phraseTranslationSchema: z.ZodType<PhraseTranslation> = z.object({
  phraseId: z.string().min(1),
  targetLang: languageCodeSchema,
  text: z.string(),
  sourceHash: z.string(),
});

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  isPro: z.boolean().catch(false),
  state: z.enum(PURCHASE_STATES).catch('none'),
  productId: z.string().nullable().catch(null),
  purchaseToken: z.string().nullable().catch(null),
  verifiedAt: z.iso.datetime().nullable().catch(null),
});

export const liveQuotaSchema: z.ZodType<LiveQuota> = z.object({
  date: z.string().catch(''),
  usedCount: z.int().nonnegative().catch(0),
});
