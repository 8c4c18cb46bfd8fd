import escapeRegExp from 'lodash/escapeRegExp';
import { getTokenText, parseBody, serializeBody } from './body';
import { parseQuery, tokenizeText } from './searchTerms';

export const EXCERPT_LENGTH = 160;
// Short enough that the match falls on the first line of a list row.
const LEADING_CONTEXT_LENGTH = 18;
const ELLIPSIS = '…';
// These keep the pattern small whatever is pasted into the search field.
const MAX_HIGHLIGHTED_TERM_COUNT = 32;
const MAX_LITERAL_LENGTH = 32;

function matchRun({ forms, offsets, end }, term) {
  return forms.flatMap((_, index) =>
    term.forms.every((form, offset) => forms[index + offset] === form)
      ? [[offsets[index], offsets[index + term.forms.length] ?? end]]
      : [],
  );
}

function matchToken(token, term) {
  if (token.kind !== term.kind) {
    return [];
  }
  if (token.kind === 'run') {
    return matchRun(token, term);
  }
  const isMatch =
    token.kind === 'word'
      ? token.forms.some(form => form.startsWith(term.forms[0]))
      : token.forms[0] === term.forms[0];
  return isMatch ? [[token.start, token.end]] : [];
}

/**
 * Prepares `query` for matching many texts. The pattern finds where a match is
 * possible: at a term's own letters, or at a non-ASCII character or apostrophe,
 * which folding may change. Tokenizing only there is many times faster than
 * tokenizing a whole entry.
 */
export function compileQuery(query) {
  const terms = parseQuery(query).slice(0, MAX_HIGHLIGHTED_TERM_COUNT);
  const literals = terms.map(
    ({ kind, forms }) =>
      (kind === 'word' ? '(?<![a-z0-9])' : '') +
      escapeRegExp(forms[0].slice(0, MAX_LITERAL_LENGTH)),
  );
  const pattern = new RegExp(
    `(?:${literals.join('|')}|['\\u0080-\\uffff])\\S*`,
    'gi',
  );
  return { terms, pattern };
}

/** Matched ranges by start, stopping once there are at least `limit`. */
function findMatches(text, { terms, pattern }, limit = Infinity) {
  if (terms.length === 0) {
    return [];
  }
  const ranges = [];
  pattern.lastIndex = 0;
  let candidate;
  while (ranges.length < limit && (candidate = pattern.exec(text))) {
    let start = candidate.index;
    while (start > 0 && /\S/.test(text[start - 1])) {
      start -= 1;
    }
    tokenizeText(text.slice(start, pattern.lastIndex))
      .flatMap(token => terms.flatMap(term => matchToken(token, term)))
      .forEach(range => ranges.push([start + range[0], start + range[1]]));
  }
  return ranges.sort((left, right) => left[0] - right[0]);
}

/** Sorted, disjoint `[start, end]` ranges of `text` that match the query. */
export function findRanges(text, compiledQuery) {
  const ranges = [];
  for (const [start, end] of findMatches(text, compiledQuery)) {
    const previous = ranges.at(-1);
    // A joiner between two matches belongs to one emoji, which must not split.
    const previousEnd =
      previous && previous[1] + (text[previous[1]] === '\u200d' ? 1 : 0);
    if (previous && start <= previousEnd) {
      previous[1] = Math.max(previous[1], end);
    } else {
      ranges.push([start, end]);
    }
  }
  return ranges;
}

export function findHighlights(text, query) {
  return findRanges(text, compileQuery(query));
}

export function splitByHighlights(text, ranges) {
  const boundaries = [0, ...ranges.flat(), text.length];
  return boundaries
    .slice(1)
    .map((end, index) => ({
      text: text.slice(boundaries[index], end),
      isHighlighted: index % 2 === 1,
    }))
    .filter(part => part.text !== '');
}

/** Wraps matches in `<mark>`, also where formatting splits a word. */
export function highlightBody(html, query) {
  const tokens = parseBody(html);
  const ranges = findHighlights(tokens.map(getTokenText).join(''), query);
  let end = 0;
  const markedTokens = tokens.flatMap(token => {
    const start = end;
    end += getTokenText(token).length;
    if (token.type !== 'text' || token.isPrompt) {
      return [token];
    }
    const tokenRanges = ranges
      .filter(range => range[0] < end && range[1] > start)
      .map(range => range.map(offset => Math.max(0, offset - start)));
    return splitByHighlights(token.text, tokenRanges).flatMap(
      ({ text, isHighlighted }) =>
        isHighlighted
          ? [
              { type: 'open', name: 'mark' },
              { type: 'text', text },
              { type: 'close', name: 'mark' },
            ]
          : [{ type: 'text', text }],
    );
  });
  return serializeBody(markedTokens);
}

/** Moves `index` off the second half of a surrogate pair. */
function alignToCodePoint(text, index) {
  return text.codePointAt(index - 1) > 0xffff ? index + 1 : index;
}

function getExcerptStart(text, compiledQuery) {
  const [matchStart] = findMatches(text, compiledQuery, 1)[0] ?? [0];
  if (matchStart <= LEADING_CONTEXT_LENGTH) {
    return 0;
  }
  const contextStart = matchStart - LEADING_CONTEXT_LENGTH;
  const spaceIndex = text.slice(contextStart, matchStart).search(/\s/);
  return spaceIndex >= 0
    ? contextStart + spaceIndex + 1
    : alignToCodePoint(text, contextStart);
}

/** One line of `text` that starts shortly before the query's first match. */
export function createExcerpt(text, compiledQuery) {
  const start = getExcerptStart(text, compiledQuery);
  const end = alignToCodePoint(text, start + EXCERPT_LENGTH);
  return (
    (start > 0 ? ELLIPSIS : '') +
    text.slice(start, end).replace(/\s{2,}|\n/g, ' ') +
    (end < text.length ? ELLIPSIS : '')
  );
}
