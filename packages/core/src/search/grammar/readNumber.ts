import { isMarker, type Token } from './meanings';

export interface ParsedNumber {
  value: number;
  /** The first multiplier, or 1. */
  multiplier: number;
  endIndex: number;
}

/** `45`, `forty five`, `half a`, `one and a half`, `sadhe tin`, or the `a` of `a lakh`. */
function readCoefficient(tokens: Token[], index: number): Omit<ParsedNumber, 'multiplier'> | null {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (next?.kind === 'multiplier' && isMarker(token, 'article'))
    return { value: 1, endIndex: index + 1 };
  if (next?.kind === 'multiplier' && isMarker(token, 'half'))
    return { value: 0.5, endIndex: index + 1 };
  if (next?.kind === 'number' && isMarker(token, 'plusHalf'))
    return { value: next.value + 0.5, endIndex: index + 2 };
  if (token?.kind !== 'number') return null;
  if (isMarker(next, 'plusHalf')) return { value: token.value + 0.5, endIndex: index + 2 };

  const onesIndex = next?.text === '-' ? index + 2 : index + 1;
  const ones = tokens[onesIndex];
  if (
    token.isWord &&
    token.value >= 20 &&
    ones?.kind === 'number' &&
    ones.isWord &&
    ones.value < 10
  ) {
    return { value: token.value + ones.value, endIndex: onesIndex + 1 };
  }
  return { value: token.value, endIndex: index + 1 };
}

/** A coefficient with its multiplier, then any smaller part: `1 lakh 20 thousand`. */
export function readNumber(tokens: Token[], index: number): ParsedNumber | null {
  const coefficient = readCoefficient(tokens, index);
  if (!coefficient) return null;
  const token = tokens[coefficient.endIndex];
  if (token?.kind !== 'multiplier') return { ...coefficient, multiplier: 1 };

  const number = {
    value: Math.round(coefficient.value * token.value),
    multiplier: token.value,
    endIndex: coefficient.endIndex + 1,
  };
  if (isMarker(tokens[number.endIndex], 'plusHalf')) {
    return { ...number, value: number.value + token.value / 2, endIndex: number.endIndex + 1 };
  }
  const rest = readNumber(tokens, number.endIndex);
  const isSmallerPart = rest && rest.multiplier > 1 && rest.value < token.value;
  return isSmallerPart
    ? { ...number, value: number.value + rest.value, endIndex: rest.endIndex }
    : number;
}
