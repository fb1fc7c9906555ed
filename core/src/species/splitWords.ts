const NON_ASCII = /[^ -~]/;
const IGNORED_CHARACTERS = /[\u0300-\u036f'‘’ʻ]/g;
const HYBRID_SIGN = /×/g;
const WORD = /\d+|[^\d\s.,;:#/()"“”_–-]+/g;

/** Splits `text` into lower-case words without accents. A run of digits is a word of its own. */
export function splitWords(text: string): string[] {
  // On Hermes `normalize` is a slow platform call, and a project can have 50,000 labels.
  const decomposedText = NON_ASCII.test(text) ? text.normalize('NFKD') : text;
  const plainText = decomposedText.replace(IGNORED_CHARACTERS, '').replace(HYBRID_SIGN, ' x ');
  return plainText.toLowerCase().match(WORD) ?? [];
}
