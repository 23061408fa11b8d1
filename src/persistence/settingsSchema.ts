import { z } from 'zod/v3';

import { VOICE_MAX_SECONDS, VOICE_SILENCE_MS } from '@/constants/limits';

import type { Schema } from './parseStoredJson';

function createRangeSchema(range: { min: number; max: number; default: number }): Schema<number> {
  return z.number().int().min(range.min).max(range.max).catch(range.default);
}

export const settingsSchema = z.object({
  activePairId: z.string().nullable().catch(null),
  themeId: z.string().catch('midnight'),
  wifiOnlyDownloads: z.boolean().catch(true),
  voiceMaxSeconds: createRangeSchema(VOICE_MAX_SECONDS),
  voiceSilenceMs: createRangeSchema(VOICE_SILENCE_MS),
  allowsOnlineRecognizer: z.boolean().catch(false),
  /** Layout ids by language code. An unknown id selects the language's default layout. */
  layoutByLang: z.record(z.string(), z.string().catch('')).catch({}),
  onboardingDone: z.boolean().catch(false),
  /** The mode in which the keyboard opens in message fields. */
  messageFieldMode: z.enum(['compose', 'direct']).catch('compose'),
  keyboardSize: z.enum(['short', 'medium', 'tall']).catch('medium'),
  hasHaptics: z.boolean().catch(true),
  hasKeyPreviews: z.boolean().catch(true),
  hasNumberRow: z.boolean().catch(false),
  hasAutoCapitalization: z.boolean().catch(true),
  hasSuggestions: z.boolean().catch(true),
  hasAutocorrect: z.boolean().catch(true),
  hasBackTranslation: z.boolean().catch(true),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
