export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; message: string };

const MAX_INPUT_LENGTH = 30;

/** "4,516" is 4516 with a thousands comma and 4.516 with a decimal comma. */
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;

/** Accepted formats. Group 1 is the integer part with any group separators; group 2, the fraction. */
const NUMBER_FORMATS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^(\d{1,3}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
];

const INVALID_NUMBER = { ok: false, message: 'Enter a number, like 12 or 12.5' } as const;

/**
 * Parses a user-typed decimal number. Blank `text` gives null. A single point is always the
 * decimal separator; a single comma is too, unless it could be a thousands separator.
 */
export function parseNumber(text: string): ParseResult<number | null> {
  const trimmedText = text.trim();
  if (trimmedText === '') return { ok: true, value: null };
  if (trimmedText.length > MAX_INPUT_LENGTH)
    return { ok: false, message: 'This number is too long' };

  // NFKC maps full-width digits and no-break spaces to ASCII.
  const signedText = trimmedText.normalize('NFKC');
  const isNegative = /^[-−]/.test(signedText);
  const unsignedText = signedText.replace(/^[-−+]\s*/, '');
  if (!/\d/.test(unsignedText)) return INVALID_NUMBER;

  if (AMBIGUOUS_COMMA.test(unsignedText)) {
    const integerText = unsignedText.replace(',', '');
    const decimalText = unsignedText.replace(',', '.');
    // Some decimal keypads have no point, so the message also offers a comma-only spelling.
    return {
      ok: false,
      message: `The comma could mean ${integerText} or ${decimalText}. Type ${integerText}, or ${unsignedText}0 for the decimal.`,
    };
  }

  for (const format of NUMBER_FORMATS) {
    const match = format.exec(unsignedText);
    if (!match) continue;
    const [, integerPart = '', fractionPart = ''] = match;
    const magnitude = Number(`0${integerPart.replace(/\D/g, '')}.${fractionPart}`);
    return { ok: true, value: isNegative && magnitude > 0 ? -magnitude : magnitude };
  }
  return INVALID_NUMBER;
}
