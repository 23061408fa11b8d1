import { convertToAsciiDigits } from './digits';

/** Includes the two-digit groups of the Indian system, as in 1,00,000. */
const GROUP_SEPARATOR_PATTERN = /(\d)[\s.,'’٬](?=(?:\d\d,){0,3}\d{3}(?!\d))/g;
/** The end of 9:00, 9h00 or 5.00. */
const ZERO_FRACTION_PATTERN = /(\d)[.,:h]00(?!\d)/g;
/** The zero of a padded hour, day or month, but not that of a fraction such as 3.05. */
const PADDING_ZERO_PATTERN = /(?<!\d[.,:h]?)0(?=\d(?!\d))|(?<=\d\.)0(?=\d\.\d)/g;
const DECIMAL_SEPARATOR_PATTERN = /[.,:٫]/;
const NUMBER_PATTERN = /\d+(?:[.,:٫]\d+)*/g;

const AFTERNOON_HOUR_PATTERN = /(?<![\d.:])(?:1[01]|[1-9])(?=(?:[.:]\d\d)?\s?p\.?\s?m\b)/g;
const NUMBERED_MONTH_PATTERN = /(?<!\d)\d\d?\s?[月월]/g;
const MYRIAD_PATTERN = /(?<![\d.])(\d+(?:\.\d+)?)\s?[万만](\d{0,4})/g;

/** Each rewrites a notation that only one of the two languages may have. */
const NOTATION_CONVERTERS: readonly ((text: string) => string)[] = [
  (text) => text.replace(AFTERNOON_HOUR_PATTERN, (hour) => String(Number(hour) + 12)),
  // Chinese, Japanese and Korean number the months that other languages name.
  (text) => text.replace(NUMBERED_MONTH_PATTERN, ' '),
  (text) =>
    text.replace(MYRIAD_PATTERN, (_, myriads: string, units: string) =>
      String(Math.round(Number(myriads) * 10_000) + Number(units)),
    ),
];

function normalizeNumbers(text: string): string {
  return convertToAsciiDigits(text)
    .replace(GROUP_SEPARATOR_PATTERN, '$1')
    .replace(ZERO_FRACTION_PATTERN, '$1')
    .replace(PADDING_ZERO_PATTERN, '');
}

/** Returns `text` with every combination of `NOTATION_CONVERTERS` applied. */
function listNotations(text: string): string[] {
  return NOTATION_CONVERTERS.reduce(
    (notations, convertNotation) => [...new Set([...notations, ...notations.map(convertNotation)])],
    [normalizeNumbers(text)],
  );
}

/** One key survives the regrouping of a phone number, and the other the reordering of a date. */
function getComparisonKeys(text: string): string[] {
  const numbers = (text.match(NUMBER_PATTERN) ?? []).map((number) =>
    number.split(DECIMAL_SEPARATOR_PATTERN),
  );
  return [numbers.map((parts) => parts.join('.')).join(''), numbers.flat().sort().join(' ')];
}

/** Compares by value, in any script and notation. Both texts must be in lower case. */
export function hasSameNumbers(sourceText: string, translatedText: string): boolean {
  if (!/\p{Nd}/u.test(sourceText + translatedText)) return true;

  const sourceKeys = listNotations(sourceText).flatMap(getComparisonKeys);
  return listNotations(translatedText)
    .flatMap(getComparisonKeys)
    .some((key) => sourceKeys.includes(key));
}
