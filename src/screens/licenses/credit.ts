/** A third-party work that the app bundles. */
export interface Credit {
  name: string;
  /** An SPDX identifier, where the license has one. */
  license: string;
  url: string;
  /** The text that the license requires the app to reproduce. */
  notice: string;
}

export const CREDIT_SECTION_IDS = ['engine', 'data', 'fonts', 'libraries'] as const;

export type CreditSections = Record<(typeof CREDIT_SECTION_IDS)[number], Credit[]>;
