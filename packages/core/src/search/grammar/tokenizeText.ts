import { distance } from 'fastest-levenshtein';
import { formatMonthName } from '../../dates/formatDate';
import { toAsciiDigits } from '../../text/normalizeText';
import { getLexicon } from './lexicon';
import type { Token } from './meanings';

const MAX_PHRASE_WORDS = 4;
const MAX_WORD_LENGTH = 30;
/** A grouped number, a plain or decimal number, a word, or a symbol that carries meaning. */
const WORD_PATTERN =
  /\d{1,3}(?:,\d{2})*(?:,\d{3})+(?:\.\d+)?|\d+(?:\.\d+)?|[\p{L}\p{M}]+|[-<>≤≥~+&$€£₹¥%/,;.!?।]/gu;
/** Nepali writes postpositions onto the word: पोखरामा, dinko. */
const POSTPOSITION_PATTERN =
  /^(.{2,}?)(सम्म|भन्दा|भित्र|देखि|बाहेक|मुनि|सहित|तिर|बाट|लाई|हरू|मा|को|का|की|ले|samma|bhanda|bhitra|dekhi|tira|bata|ma|ko)$/;

function normalizeSentence(text: string): string {
  return (
    toAsciiDigits(text.normalize('NFKC'))
      .toLowerCase()
      .replace(/['’]|\u200c|\u200d/g, '')
      .replace(/[–—]/g, '-')
      .replace(/\b\d{4}-(\d\d)-\d\d\b/g, (_date, month: string) => formatMonthName(Number(month)))
      // In any other numeric date the order of day and month is unknown.
      .replace(/\b\d{1,4}[/.-]\d{1,2}[/.-]\d{2,4}\b/g, ' ')
      .replace(/(\d),? (000)\b/g, '$1$2')
      .replace(/\/-|(rs|npr|रु|रू|max|min|approx)\./g, '$1 ')
  );
}

function splitPostpositions(word: string): string[] | null {
  if (getLexicon().knownWords.has(word)) return [word];
  const [, stem, postposition = ''] = POSTPOSITION_PATTERN.exec(word) ?? [];
  const stemWords = stem ? splitPostpositions(stem) : null;
  return stemWords && [...stemWords, postposition];
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function correctSpelling(word: string): string {
  if (word.length < 5) return word;
  let closest = { word, editCount: Infinity };
  for (const target of getLexicon().correctionTargets) {
    if (target[0] !== word[0]) continue;
    const editCount = distance(word, target);
    // Two swapped letters count as two edits.
    const isClose =
      editCount === 1 ||
      (editCount === 2 && (target.length >= 9 || sortLetters(word) === sortLetters(target)));
    if (isClose && editCount < closest.editCount) closest = { word: target, editCount };
  }
  return closest.word;
}

function listWords(text: string): string[] {
  const words = normalizeSentence(text).match(WORD_PATTERN) ?? [];
  const isQuantity = (word = ''): boolean =>
    /^(\d|rs$|npr$)/.test(word) || getLexicon().meaningsByPhrase.get(word)?.kind === 'number';
  return (
    words
      // A hyphen matters in "5-7 days", and not in "7-day" or "tea-house".
      .filter(
        (word, index) =>
          word.length <= MAX_WORD_LENGTH && (word !== '-' || isQuantity(words[index + 1])),
      )
      .flatMap((word) => splitPostpositions(word) ?? correctSpelling(word))
  );
}

function readToken(words: string[]): Token {
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const text = words.slice(0, wordCount).join(' ');
    const meaning = getLexicon().meaningsByPhrase.get(text);
    if (meaning) return { ...meaning, text };
  }
  const [text = ''] = words;
  return /^\d/.test(text)
    ? { kind: 'number', value: Number(text.replaceAll(',', '')), text }
    : { kind: 'unknown', text };
}

export function tokenizeText(text: string): Token[] {
  const words = listWords(text);
  const tokens: Token[] = [];
  for (let index = 0; index < words.length;) {
    const token = readToken(words.slice(index, index + MAX_PHRASE_WORDS));
    tokens.push(token);
    index += token.text.split(' ').length;
  }
  return tokens;
}
