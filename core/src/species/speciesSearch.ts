import type { Species } from '../entities';
import { splitWords } from './splitWords';

/** One edit turns a shorter word into a prefix of almost any name. */
const MIN_TYPO_WORD_LENGTH = 3;

/** Match ranks, best first. */
const RANKS = { wholeName: 0, wholeWords: 1, nameStart: 2, wordStart: 3, separateWords: 4 };

interface NameEntry {
  species: Species;
  /**
   * The name from each word onward, without spaces: "coastliveoak", "liveoak", "oak". Matching
   * against these makes "sweet gum" and "sweetgum" equivalent.
   */
  suffixes: string[];
  /** The suffixes of all names of `species`. */
  speciesSuffixes: string[];
  letterCount: number;
}

type PrefixMatcher = (text: string, prefix: string) => boolean;

/** Drops the hybrid sign, and treats "spp." as "sp.". */
function splitNameWords(name: string): string[] {
  return splitWords(name)
    .filter((word) => word !== 'x')
    .map((word) => (word === 'spp' ? 'sp' : word));
}

/** Splits "Chinese elm (lacebark elm)" into the main name and the alternative one. */
export function splitCommonNames({ commonName }: Species): string[] {
  return commonName.replace(')', '').split(' (');
}

function getSuffixes(name: string): string[] {
  return splitNameWords(name).map((_word, index, words) => words.slice(index).join(''));
}

function createNameEntries(species: Species): NameEntry[] {
  const suffixesByName = [...splitCommonNames(species), species.scientificName].map(getSuffixes);
  return suffixesByName.map((suffixes) => ({
    species,
    suffixes,
    speciesSuffixes: suffixesByName.flat(),
    letterCount: suffixes[0]?.length ?? 0,
  }));
}

function hasExactPrefix(text: string, prefix: string): boolean {
  return text.startsWith(prefix);
}

/** Allows one substitution, insertion, deletion or transposition in `prefix`. */
function hasFuzzyPrefix(text: string, prefix: string): boolean {
  if (text.startsWith(prefix)) return true;
  if (prefix.length < MIN_TYPO_WORD_LENGTH) return false;

  let index = 0;
  while (text[index] === prefix[index]) index++;
  const remainder = prefix.slice(index + 1);
  const isTransposed = text[index] === prefix[index + 1] && text[index + 1] === prefix[index];
  return (
    text.startsWith(remainder, index + 1) ||
    text.startsWith(remainder, index) ||
    text.startsWith(prefix.slice(index), index + 1) ||
    (isTransposed && text.startsWith(remainder.slice(1), index + 2))
  );
}

function getRank(entry: NameEntry, queryWords: string[], hasPrefix: PrefixMatcher): number | null {
  const phrase = queryWords.join('');
  const matchedSuffix = entry.suffixes.find((suffix) => hasPrefix(suffix, phrase));
  if (matchedSuffix === undefined) {
    const hasEveryWord = queryWords.every((word) =>
      entry.speciesSuffixes.some((suffix) => hasPrefix(suffix, word)),
    );
    return hasEveryWord ? RANKS.separateWords : null;
  }

  const isAtNameStart = matchedSuffix === entry.suffixes[0];
  const remainder = matchedSuffix.slice(phrase.length);
  if (remainder === '' && isAtNameStart) return RANKS.wholeName;
  if (remainder === '' || entry.suffixes.includes(remainder)) return RANKS.wholeWords;
  return isAtNameStart ? RANKS.nameStart : RANKS.wordStart;
}

function findMatches(entries: NameEntry[], queryWords: string[], hasPrefix: PrefixMatcher) {
  const matches: { species: Species; rank: number }[] = [];
  for (const entry of entries) {
    const rank = getRank(entry, queryWords, hasPrefix);
    if (rank !== null) matches.push({ species: entry.species, rank });
  }
  matches.sort((first, second) => first.rank - second.rank);
  return [...new Set(matches.map((match) => match.species))];
}

/**
 * Indexes `speciesList` and returns a function that matches word starts in common and scientific
 * names, best match first. Among equal matches `preferredIds` lead, then shorter names. Typos are
 * tolerated only when nothing matches as typed.
 */
export function createSpeciesSearch(
  speciesList: readonly Species[],
  preferredIds: ReadonlySet<unknown> = new Set(),
): (query: string) => Species[] {
  const getPriority = (entry: NameEntry) => (preferredIds.has(entry.species.id) ? 0 : 1);
  // The later sort by rank is stable, so this order breaks its ties.
  const entries = speciesList
    .flatMap(createNameEntries)
    .sort(
      (first, second) =>
        getPriority(first) - getPriority(second) || first.letterCount - second.letterCount,
    );

  return function searchSpecies(query) {
    const queryWords = splitNameWords(query);
    if (queryWords.length === 0) return [];
    const exactMatches = findMatches(entries, queryWords, hasExactPrefix);
    return exactMatches.length > 0
      ? exactMatches
      : findMatches(entries, queryWords, hasFuzzyPrefix);
  };
}

/** Tests whether `text` is a name of `species`, ignoring case, accents and punctuation. */
export function isSpeciesName(species: Species, text: string): boolean {
  const letters = splitNameWords(text).join('');
  return createNameEntries(species).some((entry) => entry.suffixes[0] === letters);
}
