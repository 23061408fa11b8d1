import { millisecondsInSecond } from 'date-fns/constants';

import { VOICE_MAX_SECONDS, VOICE_SILENCE_MS } from '@/constants/limits';
import { getVoiceTiming, type VoiceTiming } from '@/domain/pro/proLimits';
import { useProLimits } from '@/hooks/useProLimits';
import { useSaveSettings } from '@/hooks/useSaveSettings';
import { useSettings } from '@/hooks/useSettings';

/** `min`, `max`, `step` and `value` are in the unit of the stored setting. */
export interface TimingSetting {
  key: keyof VoiceTiming;
  min: number;
  max: number;
  step: number;
  unitsPerSecond: number;
  value: number;
}

const TIMING_RANGES: Omit<TimingSetting, 'value'>[] = [
  { ...VOICE_MAX_SECONDS, key: 'voiceMaxSeconds', step: 5, unitsPerSecond: 1 },
  { ...VOICE_SILENCE_MS, key: 'voiceSilenceMs', step: 250, unitsPerSecond: millisecondsInSecond },
];

interface VoiceViewModel {
  timingSettings: TimingSetting[];
  canAdjustVoice: boolean;
  allowsOnlineRecognizer: boolean;
  saveTiming(key: keyof VoiceTiming, value: number): void;
  saveOnlineRecognizer(isAllowed: boolean): void;
}

export function useVoiceViewModel(): VoiceViewModel {
  const settings = useSettings();
  const limits = useProLimits();
  const saveSettings = useSaveSettings();
  const timing = getVoiceTiming(settings, limits);

  return {
    timingSettings: TIMING_RANGES.map((range) => ({ ...range, value: timing[range.key] })),
    canAdjustVoice: limits.canAdjustVoice,
    allowsOnlineRecognizer: settings.allowsOnlineRecognizer,
    // The native slider computes in floating point, and the schema accepts only integers.
    saveTiming: (key, value) => saveSettings({ [key]: Math.round(value) }),
    saveOnlineRecognizer: (isAllowed) => saveSettings({ allowsOnlineRecognizer: isAllowed }),
  };
}
