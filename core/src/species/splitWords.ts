const NON_ASCII_OR_APOSTROPHE = /[^ -~]|'/;
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’ʻ]/g;
const HYBRID_SIGN = /×/g;
const WORD = /\d+|[^\d\s.,;:#/()"“”_–-]+/g;

/** Removes accents and apostrophes from `text`, and spells the hybrid sign as a word. */
export function foldText(text: string): string {
  // On Hermes `normalize` is a slow platform call, and a project can have 50,000 labels.
  if (!NON_ASCII_OR_APOSTROPHE.test(text)) return text;
  return text.normalize('NFKD').replace(ACCENTS_AND_APOSTROPHES, '').replace(HYBRID_SIGN, ' x ');
}

/** Splits `text` into folded, lower-case words. A run of digits is a word of its own. */
export function splitWords(text: string): string[] {
  return foldText(text).toLowerCase().match(WORD) ?? [];
}
