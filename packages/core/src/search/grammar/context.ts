import { isMarker, type Token } from './meanings';

const MAX_SKIPPED_TOKENS = 5;

function isSkippable(token: Token | undefined): boolean {
  return token?.kind === 'filler' || isMarker(token, 'article') || isMarker(token, 'range');
}

/** The index of the nearest meaningful token before `index`, or -1. */
export function findPreviousIndex(tokens: Token[], index: number): number {
  for (let previous = index - 1; previous >= index - 1 - MAX_SKIPPED_TOKENS; previous -= 1) {
    if (!isSkippable(tokens[previous])) return previous;
  }
  return -1;
}

/** True for "not too hard", "don't want to spend more than" and "not Everest or Annapurna". */
export function isNegated(tokens: Token[], index: number): boolean {
  if (isMarker(tokens[index + 1], 'negationAfter')) return true;
  const previousIndex = findPreviousIndex(tokens, index);
  const previous = tokens[previousIndex];
  if (isMarker(previous, 'negation')) return true;
  const continuesPrevious =
    previous?.kind === tokens[index]?.kind &&
    (previous?.kind === 'bound' || tokens[index - 1]?.text === 'or');
  return continuesPrevious && isNegated(tokens, previousIndex);
}
