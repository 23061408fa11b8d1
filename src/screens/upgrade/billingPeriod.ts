const UNITS_BY_DESIGNATOR = { D: 'day', W: 'week', M: 'month', Y: 'year' } as const;

type Designator = keyof typeof UNITS_BY_DESIGNATOR;

export interface BillingPeriod {
  unit: (typeof UNITS_BY_DESIGNATOR)[Designator];
  count: number;
}

/** Returns null unless `duration` is an ISO 8601 duration with one date component, like `P3M`. */
export function parseBillingPeriod(duration: string): BillingPeriod | null {
  const match = /^P([1-9]\d*)([DWMY])$/.exec(duration);
  return match && { unit: UNITS_BY_DESIGNATOR[match[2] as Designator], count: Number(match[1]) };
}
