import { millisecondsInDay } from 'date-fns/constants';

import {
  FREE_LIVE_COUNT_PER_DAY,
  FREE_PAIR_COUNT,
  OFFLINE_ENTITLEMENT_DAYS,
  VOICE_MAX_SECONDS,
  VOICE_SILENCE_MS,
} from '@/constants/limits';

import { isVerifiedWithin, type Entitlement } from './entitlement';

export interface ProLimits {
  isPro: boolean;
  /** True if the subscription was active, but the store has not confirmed it for too long. */
  needsVerification: boolean;
  maxPairCount: number;
  maxLiveCountPerDay: number;
  hasAllThemes: boolean;
  canAdjustVoice: boolean;
  translatesPhrases: boolean;
}

export interface VoiceTiming {
  voiceMaxSeconds: number;
  voiceSilenceMs: number;
}

const FREE_VOICE_TIMING: VoiceTiming = {
  voiceMaxSeconds: VOICE_MAX_SECONDS.free,
  voiceSilenceMs: VOICE_SILENCE_MS.free,
};

/** The only source of what Pro unlocks. Stored preferences are filtered by it, never rewritten. */
export function getProLimits(entitlement: Entitlement, now: Date): ProLimits {
  const isActive = entitlement.state === 'active';
  const isPro =
    isActive && isVerifiedWithin(entitlement, OFFLINE_ENTITLEMENT_DAYS * millisecondsInDay, now);
  return {
    isPro,
    needsVerification: isActive && !isPro,
    maxPairCount: isPro ? Infinity : FREE_PAIR_COUNT,
    maxLiveCountPerDay: isPro ? Infinity : FREE_LIVE_COUNT_PER_DAY,
    hasAllThemes: isPro,
    canAdjustVoice: isPro,
    translatesPhrases: isPro,
  };
}

export function getVoiceTiming(preferredTiming: VoiceTiming, limits: ProLimits): VoiceTiming {
  return limits.canAdjustVoice ? preferredTiming : FREE_VOICE_TIMING;
}
