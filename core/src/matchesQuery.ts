import { splitWords } from './species/splitWords';

/** True when `text` contains every word of `query`, ignoring case, accents and punctuation. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = splitWords(text).join(' ');
  return splitWords(query).every((word) => normalizedText.includes(word));
}
