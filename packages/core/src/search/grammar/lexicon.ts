import { createLazyGetter } from '../../createLazyGetter';
import { MULTIPLIER_EXPONENTS } from '../../money/parseRupees';
import { KNOWN_ROUTES } from '../../places/knownRoutes';
import { listRegionNames } from '../../places/regionNames';
import { REGION_IDS } from '../../places/regions';
import { FEATURE_PHRASES, FEATURES } from '../features';
import type { Meaning } from './meanings';
import { MONTH_WORDS, NUMBER_WORDS } from './numberWords';
import { PHRASES } from './phrases';

/** Shorter words have too many neighbours in ordinary English to correct safely. */
const MIN_CORRECTABLE_LENGTH = 6;
const OFTEN_MISSPELT_WORDS = [
  'paragliding',
  'beginner',
  'moderate',
  'difficult',
  'challenging',
  'thousand',
  'budget',
];

interface Lexicon {
  meaningsByPhrase: Map<string, Meaning>;
  knownWords: Set<string>;
  /** The words that a misspelling is corrected to. */
  correctionTargets: Set<string>;
}

function buildLexicon(): Lexicon {
  const meaningsByPhrase = new Map<string, Meaning>();
  const knownWords = new Set<string>();
  const correctionTargets = new Set(OFTEN_MISSPELT_WORDS);

  function addPhrases(meaning: Meaning, phrases: string | readonly string[]): void {
    for (const phrase of typeof phrases === 'string' ? phrases.split(/,\s+/) : phrases) {
      const normalized = phrase.normalize('NFKC').toLowerCase();
      meaningsByPhrase.set(normalized, meaning);
      for (const word of normalized.split(' ')) {
        knownWords.add(word);
        const isName =
          meaning.kind === 'place' || meaning.kind === 'category' || meaning.kind === 'month';
        if (isName && word === normalized && word.length >= MIN_CORRECTABLE_LENGTH)
          correctionTargets.add(word);
      }
    }
  }

  for (const [meaning, phrases] of PHRASES) addPhrases(meaning, phrases);
  addPhrases({ kind: 'marker', value: 'clauseEnd' }, [',', ';', '.', '!', '?', '।']);
  for (const [value, phrases] of NUMBER_WORDS)
    addPhrases({ kind: 'number', value, isWord: true }, phrases);
  for (const [word, exponent] of MULTIPLIER_EXPONENTS)
    addPhrases({ kind: 'multiplier', value: 10 ** exponent }, word);
  MONTH_WORDS.forEach((phrases, index) => addPhrases({ kind: 'month', value: index + 1 }, phrases));
  for (const value of FEATURES) addPhrases({ kind: 'feature', value }, FEATURE_PHRASES[value]);
  for (const value of REGION_IDS) addPhrases({ kind: 'place', value }, listRegionNames(value));
  for (const { id, name, aliases, region } of KNOWN_ROUTES)
    addPhrases({ kind: 'place', value: region, routeId: id }, [name, ...aliases]);
  return { meaningsByPhrase, knownWords, correctionTargets };
}

export const getLexicon = createLazyGetter(buildLexicon);
