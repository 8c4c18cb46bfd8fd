import { distance } from 'fastest-levenshtein';
import minBy from 'lodash/minBy';
import range from 'lodash/range';

const MIN_WORD_LENGTH = 3;
const MIN_LENGTH_FOR_TWO_EDITS = 6;
// An alphabet's lower-case letters lie this close together in Unicode.
const ALPHABET_SPAN = 32;

const sortLetters = word => [...word].sort().join('');

/** Levenshtein distance, except that two swapped letters are one edit. */
function countEdits(word, candidate) {
  const editCount = distance(word, candidate);
  return editCount === 2 && sortLetters(word) === sortLetters(candidate)
    ? 1
    : editCount;
}

export function getMaxEditCount(word) {
  if (word.length < MIN_WORD_LENGTH) {
    return 0;
  }
  return word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
}

/** What `word` would be had its first letter been wrong, missed or misplaced. */
export function listFirstLetterVariants(word) {
  const [first, second, ...rest] = word;
  const tail = word.slice(first.length);
  const code = first.codePointAt(0);
  const letters = range(code - ALPHABET_SPAN, code + ALPHABET_SPAN + 1)
    .map(otherCode => String.fromCodePoint(otherCode))
    .filter(letter => letter !== letter.toUpperCase());
  return [
    tail,
    [second, first, ...rest].join(''),
    ...letters.flatMap(letter => [letter + tail, letter + word]),
  ];
}

/**
 * Picks from `[{ word, entryCount }]` the word fewest edits away from
 * `typedWord`, and among those the most used. Returns null if none is close.
 */
export function findClosestWord(typedWord, vocabulary) {
  const maxEditCount = getMaxEditCount(typedWord);
  const candidates = vocabulary
    .map(item => ({ ...item, editCount: countEdits(typedWord, item.word) }))
    .filter(({ editCount }) => editCount <= maxEditCount)
    .sort((left, right) => right.entryCount - left.entryCount);
  return minBy(candidates, 'editCount')?.word ?? null;
}
