/** Lengths are counted in graphemes. */
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_PHRASE_LENGTH = 500;
export const MAX_CATEGORY_LENGTH = 30;

export const FREE_PAIR_COUNT = 1;
export const FREE_LIVE_COUNT_PER_DAY = 20;
export const OFFLINE_ENTITLEMENT_DAYS = 7;

export const VOICE_MAX_SECONDS = { min: 15, max: 120, free: 15, default: 60 } as const;
export const VOICE_SILENCE_MS = { min: 500, max: 5000, free: 1500, default: 1500 } as const;

export const LIVE_DEBOUNCE_MS = 400;
export const MIN_DETECTION_CONFIDENCE = 0.5;
export const MODEL_DOWNLOAD_TIMEOUT_MS = 5 * 60 * 1000;
