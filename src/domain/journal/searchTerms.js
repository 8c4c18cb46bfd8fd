import uniqBy from 'lodash/uniqBy';
import { removeUnstorableCharacters } from '../text';

// Entries, queries and highlights all pass through `tokenizeText`, so they
// cannot disagree about what a word is. docs/search.md lists the rules.

// Scripts written without spaces: Thai, Lao, Myanmar, Khmer, kana and Han.
const UNSPACED_LETTER =
  '[\\u0e01-\\u0e30\\u0e32\\u0e33\\u0e40-\\u0e46\\u0e81-\\u0edf\\u1000-\\u103f' +
  '\\u1780-\\u17d3\\u3005-\\u3007\\u3041-\\u3096\\u30a1-\\u30fa\\u30fc' +
  '\\u3400-\\u9fff\\uf900-\\ufaff\\uff66-\\uff9d\\u{20000}-\\u{323af}]';
// Pasted text can hold an invisible soft hyphen or word joiner inside a word.
const WORD_PART = `(?:[a-zA-Z0-9]|(?!${UNSPACED_LETTER})[\\p{L}\\p{N}]|[\\p{M}\\u00ad\\u2060])`;
// The range covers emoji that are newer than the engine's Unicode tables.
const SYMBOL = '[\\p{S}\\p{P}\\u{1f000}-\\u{1faff}]';
const APOSTROPHE = /['’‘´ʼʻ]/;
const TOKEN_PATTERN = new RegExp(
  [
    `(${UNSPACED_LETTER}[\\p{M}\\uff9e\\uff9f]*)`,
    `((?=[\\p{L}\\p{N}])${WORD_PART}+(?:${APOSTROPHE.source}${WORD_PART}+)*)`,
    // A flag is a pair of regional indicators.
    `(?:[\\u{1f1e6}-\\u{1f1ff}]{2}|${SYMBOL})\\ufe0f?`,
  ].join('|'),
  'gu',
);
const ASCII_WORD = /^[a-zA-Z0-9]+$/;
// Han characters and kana, which folding leaves unchanged.
const FOLDED_CHARACTER = /^[\u3041-\u3096\u30a1-\u30fa\u3400-\u9fff]$/;
const NON_WORD_CHARACTERS = /[^\p{L}\p{N}\p{M}]/gu;
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, the
// keycap and variation selectors.
const IGNORED_MARKS =
  /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670\u20e3\ufe00-\ufe0f]/g;
// Characters that Unicode does not decompose into the form people type.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);
// Punctuation that people type around words, unlike the signs # % & and @.
const SENTENCE_PUNCTUATION = /^(?![#%&@])\p{P}/u;

/** Removes case, accents and compatibility forms. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character])
    .normalize('NFC');
}

const foldWord = word => foldText(word).replace(NON_WORD_CHARACTERS, '');

// Folding leaves nothing of a lone accent or a Hebrew hyphen.
const foldSymbol = symbol => foldText(symbol).trim() || symbol;

/** "l’été" is found by "l'ete", "lete" and "ete": ['lete', 'ete']. */
function getWordForms(word) {
  if (ASCII_WORD.test(word)) {
    return [word.toLowerCase()];
  }
  const parts = word.split(APOSTROPHE).map(foldWord);
  return [...new Set([parts.join(''), parts.at(-1)])].filter(Boolean);
}

/**
 * Returns `{ kind, forms, start, end }` for each 'word', each 'symbol', and each
 * 'run' of an unspaced script. A run's forms are its characters, and `offsets`
 * holds where each starts. No token spans whitespace.
 */
export function tokenizeText(text) {
  const tokens = [];
  let match;
  while ((match = TOKEN_PATTERN.exec(text)) !== null) {
    const { 0: source, 1: unspacedCharacter, 2: word, index: start } = match;
    const end = start + source.length;
    if (unspacedCharacter) {
      if (tokens.at(-1)?.kind !== 'run' || tokens.at(-1).end !== start) {
        tokens.push({ kind: 'run', forms: [], offsets: [], start });
      }
      const run = tokens.at(-1);
      run.forms.push(FOLDED_CHARACTER.test(source) ? source : foldText(source));
      run.offsets.push(start);
      run.end = end;
    } else if (word) {
      tokens.push({ kind: 'word', forms: getWordForms(word), start, end });
    } else {
      tokens.push({ kind: 'symbol', forms: [foldSymbol(source)], start, end });
    }
  }
  return tokens;
}

/**
 * Returns the distinct tokens that an entry must all match. Sentence
 * punctuation counts only when the query holds nothing else.
 */
export function parseQuery(query) {
  const tokens = tokenizeText(removeUnstorableCharacters(query ?? '')).filter(
    token => token.forms.length > 0,
  );
  const significantTokens = tokens.filter(
    ({ kind, forms }) =>
      kind !== 'symbol' || !SENTENCE_PUNCTUATION.test(forms[0]),
  );
  return uniqBy(
    significantTokens.length > 0 ? significantTokens : tokens,
    ({ kind, forms }) => `${kind} ${forms}`,
  );
}
