import { getConfiguration } from "@/content/configurations";
import { formatCitation } from "@/content/rules/citations";
import { VESSELS, type Vessel } from "@/content/vessels";
import { SEARCH_KEYWORDS } from "@/content/vessels/keywords";
import { formatText } from "@/lib/terms/format-text";
import { TERM_SETS } from "@/lib/terms/term-sets";

const SEPARATOR_PATTERN = /[\s\u2010-\u2015\u2018-\u201F!-/:-@[-`{-~]+/;
const METERS_PATTERN = /(\d)met(?:re|er)s?/g;
const DIGIT_PATTERN = /\d/;

/** A shorter part of a query, such as the "to" of "tow", would match by accident. */
const MIN_PART_LENGTH = 3;

/** Every vessel can be called one of these, so a query may contain them. */
const COMMON_KEYWORDS = ["vessels", "lights"];

function splitWords(text: string): string[] {
  return text.toLowerCase().replace("œ", "oe").split(SEPARATOR_PATTERN).filter(Boolean);
}

/** Returns the text from each word onward, without separators: "at anchor" gives "atanchor", "anchor". */
function getWordSuffixes(text: string): string[] {
  return splitWords(text).map((_word, wordIndex, words) => words.slice(wordIndex).join(""));
}

function buildSearchTerms({ configurationId, name }: Vessel): string[] {
  const templates = [
    name,
    formatCitation(getConfiguration(configurationId).citation),
    ...COMMON_KEYWORDS,
    ...Object.entries(SEARCH_KEYWORDS).flatMap(([idPart, keywords]) =>
      configurationId.includes(idPart) ? keywords : []
    ),
  ];
  // The levels of an association share a vocabulary.
  const termSets = [...new Map(TERM_SETS.map((set) => [set.association, set])).values()];
  const texts = templates.flatMap((template) => termSets.map((set) => formatText(set, template)));
  return [...new Set([...new Set(texts)].flatMap(getWordSuffixes))];
}

let searchTermsByVessel: Map<Vessel, string[]> | undefined;

function getCommonPrefixLength(query: string, startIndex: number, term: string): number {
  let length = 0;
  while (length < term.length && term[length] === query[startIndex + length]) {
    length += 1;
  }
  return length;
}

function isInsideNumber(text: string, index: number): boolean {
  return DIGIT_PATTERN.test(text.charAt(index - 1)) && DIGIT_PATTERN.test(text.charAt(index));
}

/** Returns true if `query` can be cut into parts that each begin one of `terms`. */
function matchesTerms(query: string, terms: readonly string[]): boolean {
  // Iterating a Set visits the indexes that are added on the way.
  const partStartIndexes = new Set([0]);
  for (const startIndex of partStartIndexes) {
    const shortestLength = DIGIT_PATTERN.test(query.charAt(startIndex)) ? 2 : MIN_PART_LENGTH;
    for (const term of terms) {
      const commonLength = getCommonPrefixLength(query, startIndex, term);
      if (startIndex + commonLength === query.length) {
        return true;
      }
      for (let length = shortestLength; length <= commonLength; length += 1) {
        if (!isInsideNumber(term, length)) {
          partStartIndexes.add(startIndex + length);
        }
      }
    }
  }
  return false;
}

/**
 * Returns the vessels that match every word of `query`, in any order and in any association's
 * spelling. Case, spacing and punctuation are ignored, and a blank query matches every vessel.
 */
export function searchVessels(query: string): readonly Vessel[] {
  const compactQuery = splitWords(query).join("").replace(METERS_PATTERN, "$1m");
  if (compactQuery === "") {
    return VESSELS;
  }
  searchTermsByVessel ??= new Map(VESSELS.map((vessel) => [vessel, buildSearchTerms(vessel)]));
  return [...searchTermsByVessel]
    .filter(([, terms]) => matchesTerms(compactQuery, terms))
    .map(([vessel]) => vessel);
}
