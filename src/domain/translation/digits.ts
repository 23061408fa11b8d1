const DIGIT_PATTERN = /\p{Nd}/u;
const NON_ASCII_DIGIT_PATTERN = /[^\P{Nd}0-9]/gu;

/** Unicode encodes the digits of every script as a contiguous run from 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runOffset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - runOffset - 1))) runOffset += 1;
  return runOffset % 10;
}

export function convertToAsciiDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT_PATTERN, (digit) => String(getDigitValue(digit)));
}
