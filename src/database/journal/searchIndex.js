/**
 * The full-text index. No other module knows its format.
 *
 * - It is FTS4, because Android has no FTS5, with one row for each entry that
 *   is not deleted.
 * - The docid is the entry's sort key, so matches arrive in time order and a
 *   page stops after its last row instead of sorting every match.
 * - A row holds each distinct word once, already folded by `tokenizeText`.
 * - Filters are terms too, called labels. Joining a filter table to the index
 *   would be orders of magnitude slower. Labels start with §, which no word
 *   contains.
 *
 * Any write that changes an entry's text, tags, mood, date, photos, favorite
 * or collections must go through `withReindex`.
 */
import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';
import { parseQuery, tokenizeText } from '../../domain/journal/searchTerms';
import { buildForIds } from './sql';

const LABELS = {
  all: '§e',
  favorite: '§f',
  photo: '§p',
  mood: '§o',
  month: '§m',
  day: '§d',
  anniversary: '§a',
  tag: '§t',
  collection: '§c',
  symbol: '§s',
  runEnd: '§r',
};

// A pasted page is split up: FTS4 limits an expression's size, and SQLite skips
// the later expressions when the first matches nothing.
const MAX_EXPRESSION_TERM_COUNT = 64;
const MAX_PHRASE_LENGTH = 32;

// The FTS tokenizer splits at ASCII punctuation, so label values carry none.
const createLabel = (name, value) =>
  LABELS[name] + String(value).replace(/[^a-z0-9]/gi, '');
const selectLabel = (name, expression) =>
  `' ${LABELS[name]}' || replace(${expression}, '-', '')`;

function encodeSymbol(symbol) {
  const codes = [...symbol].map(character => character.codePointAt(0));
  return createLabel('symbol', codes.join('x'));
}

/** The searchable form of `text`, stored beside it in `search_terms`. */
export function createSearchTerms(text) {
  const terms = new Set();
  const distinctText = [...new Set(text.split(/\s+/))].join(' ');
  for (const { kind, forms } of tokenizeText(distinctText)) {
    if (kind === 'word') {
      forms.forEach(form => terms.add(form));
    } else if (kind === 'symbol') {
      terms.add(encodeSymbol(forms[0]));
    } else {
      // A run is queried as a phrase, which must not continue into the next.
      terms.add(`${forms.join(' ')} ${LABELS.runEnd}`);
    }
  }
  return [...terms].join(' ');
}

const ROW_TERMS = `entry_bodies.search_terms || ' ${LABELS.all}'
  || ${selectLabel('month', 'substr(created_at, 1, 7)')}
  || ${selectLabel('day', 'substr(created_at, 1, 10)')}
  || ${selectLabel('anniversary', 'substr(created_at, 6, 5)')}
  || ifnull(${selectLabel('mood', 'mood')}, '')
  || CASE WHEN photo_count > 0 THEN ' ${LABELS.photo}' ELSE '' END
  || ifnull((
    SELECT group_concat(${selectLabel('tag', 'tags.id')} || ' ' || tags.search_terms, '')
    FROM visible_entry_tags AS tags WHERE tags.entry_id = entries.id), '')
  || ifnull((
    SELECT ' ${LABELS.favorite} ' || favorites.search_terms FROM favorites
    WHERE favorites.id = entries.id AND favorites.deleted_at IS NULL), '')
  || ifnull((
    SELECT group_concat(${selectLabel('collection', 'collection_id')}, '')
    FROM visible_collection_items AS items WHERE items.entry_id = entries.id), '')`;

/** Surrounds `statements` with the index updates for `entryIds`. */
export function withReindex(entryIds, statements) {
  const uniqueIds = [...new Set(entryIds)];
  return [
    ...buildForIds(
      uniqueIds,
      list => `DELETE FROM entry_search_index
        WHERE docid IN (SELECT sort_key FROM entries WHERE id IN (${list}))`,
    ),
    ...statements,
    // FTS4 writes a new segment whenever a docid is lower than the last one.
    ...buildForIds(
      uniqueIds,
      list => `INSERT INTO entry_search_index (docid, terms)
        SELECT sort_key, ${ROW_TERMS}
        FROM entries CROSS JOIN entry_bodies ON entry_bodies.entry_id = entries.id
        WHERE entries.id IN (${list}) AND entries.deleted_at IS NULL
        ORDER BY sort_key`,
    ),
  ];
}

export function buildIndexKeyChange(previousKey, sortKey) {
  return [
    'UPDATE entry_search_index SET docid = ? WHERE docid = ?',
    [sortKey, previousKey],
  ];
}

/** Run after a bulk load. Otherwise a later save pays for this merge. */
export function buildIndexMerge() {
  return [
    "INSERT INTO entry_search_index (entry_search_index) VALUES ('merge=1000000,2')",
    [],
  ];
}

/** Rewrites the index, which until then holds the words of removed rows. */
export function buildIndexRewrite() {
  return [
    "INSERT INTO entry_search_index (entry_search_index) VALUES ('optimize')",
    [],
  ];
}

function encodeQueryTerms({ kind, forms }) {
  if (kind === 'run') {
    return chunk(forms, MAX_PHRASE_LENGTH).map(part => `"${part.join(' ')}"`);
  }
  return [kind === 'word' ? `${forms[0]}*` : encodeSymbol(forms[0])];
}

/** Returns groups of terms. An entry must have one term of every group. */
function getTermGroups(filter) {
  const createLabels = (name, values) =>
    (values ?? []).filter(Boolean).map(value => createLabel(name, value));
  const queryTerms = uniq(parseQuery(filter.query).flatMap(encodeQueryTerms));
  const tagLabels = createLabels('tag', filter.tagIds);
  return [
    ...queryTerms.map(term => [term]),
    ...(filter.tagMatch === 'all'
      ? tagLabels.map(label => [label])
      : [tagLabels]),
    filter.favorite ? [LABELS.favorite] : [],
    filter.hasPhoto ? [LABELS.photo] : [],
    createLabels('mood', filter.moods),
    createLabels('month', [filter.month]),
    createLabels('day', [filter.day]),
    createLabels('anniversary', filter.anniversaryDates),
    createLabels('collection', [filter.collectionId]),
  ].filter(group => group.length > 0);
}

/**
 * Whether AND or OR binds tighter depends on how SQLite was compiled, and
 * differs between Android and iOS. No expression therefore mixes the two.
 */
function getMatchExpressions(filter) {
  const groups = getTermGroups(filter);
  const requiredTerms = groups.filter(group => group.length === 1).flat();
  const expressions = [
    ...chunk(requiredTerms, MAX_EXPRESSION_TERM_COUNT).map(terms =>
      terms.join(' '),
    ),
    ...groups
      .filter(group => group.length > 1)
      .map(group => group.join(' OR ')),
  ];
  return expressions.length > 0 ? expressions : [LABELS.all];
}

const SELECT_MATCHES =
  'SELECT docid FROM entry_search_index WHERE entry_search_index MATCH ?';

/**
 * Returns `{ sql, parameters }` selecting the sort keys, named `docid`, of the
 * entries that pass `filter`. The SQL ends inside its WHERE clause.
 */
export function selectMatchingKeys(filter) {
  const expressions = getMatchExpressions(filter);
  // The unary plus stops SQLite from repeating the outer MATCH for each key.
  const conditions = expressions
    .slice(1)
    .map(() => `+docid IN (${SELECT_MATCHES})`);
  const parameters = [...expressions];
  if (filter.fromDay || filter.toDay) {
    conditions.push(`(SELECT substr(created_at, 1, 10) FROM entries
      WHERE sort_key = docid) BETWEEN ? AND ?`);
    parameters.push(filter.fromDay || '0000', filter.toDay || '9999-12-31');
  }
  return { sql: [SELECT_MATCHES, ...conditions].join(' AND '), parameters };
}

export function matchesEveryEntry(filter) {
  return getTermGroups(filter).length === 0 && !filter.fromDay && !filter.toDay;
}

/** Lists `{ tagId, entryCount }` for the whole journal, without a join. */
export function listIndexedTagCounts(database) {
  return database.query(
    `SELECT id AS tagId, (SELECT count(*) FROM entry_search_index
      WHERE entry_search_index MATCH ${selectLabel('tag', 'id')}) AS entryCount
    FROM tags WHERE canonical_id = id`,
  );
}

const SELECT_WORDS = `SELECT term AS word, documents AS entryCount
  FROM entry_search_vocabulary WHERE col = '*'`;

/** Lists `{ word, entryCount }` for the indexed words that start with `prefix`. */
export function listWordsByPrefix(database, prefix, { minLength, maxLength }) {
  return database.query(
    `${SELECT_WORDS} AND term >= ? AND term < ?
      AND length(term) BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)`,
    [prefix, `${prefix}\u{10ffff}`, minLength, maxLength],
  );
}

/** Lists `{ word, entryCount }` for those of `words` that are indexed. */
export function listKnownWords(database, words) {
  return database.query(
    words.map(() => `${SELECT_WORDS} AND term = ?`).join(' UNION ALL '),
    words,
  );
}
