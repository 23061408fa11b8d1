import { formatISO } from 'date-fns/formatISO';

import type { ProLimits } from './proLimits';

export interface LiveQuota {
  /** The local date, as `yyyy-MM-dd`. */
  date: string;
  usedCount: number;
}

function getQuotaForDay(quota: LiveQuota, now: Date): LiveQuota {
  const date = formatISO(now, { representation: 'date' });
  return quota.date === date ? quota : { date, usedCount: 0 };
}

/** Returns `Infinity` for Pro. */
export function getRemainingLiveCount(quota: LiveQuota, limits: ProLimits, now: Date): number {
  return Math.max(0, limits.maxLiveCountPerDay - getQuotaForDay(quota, now).usedCount);
}

export function countLiveActivation(quota: LiveQuota, now: Date): LiveQuota {
  const { date, usedCount } = getQuotaForDay(quota, now);
  return { date, usedCount: usedCount + 1 };
}
