import {
  countMatchingEntries,
  listEntryKeys,
} from '../../database/journal/entryQueries';
import {
  listKnownWords,
  listWordsByPrefix,
} from '../../database/journal/searchIndex';
import { foldText, parseQuery } from '../../domain/journal/searchTerms';
import {
  findClosestWord,
  getMaxEditCount,
  listFirstLetterVariants,
} from '../../domain/journal/spelling';
import { normalizeName, removeUnstorableCharacters } from '../../domain/text';

const RECENT_SEARCHES_SETTING = { key: 'recentSearches', defaultValue: [] };
const MAX_RECENT_SEARCH_COUNT = 8;
const MAX_CORRECTED_WORD_COUNT = 2;
// A longer query was pasted, and each of its words would cost a lookup.
const MAX_CORRECTED_QUERY_LENGTH = 200;
const RELAXABLE_FILTER_NAMES = [
  'month',
  'tagIds',
  'moods',
  'favorite',
  'collectionId',
  'query',
];

const isFilterSet = value => Boolean(value) && value.length !== 0;

/** Recent searches, and the ways out of a search without results. */
export function createSearchSuggestions({ database, settings }) {
  async function correctWord(word) {
    const maxEditCount = getMaxEditCount(word);
    if (maxEditCount === 0) {
      return null;
    }
    const letters = [...word];
    // Reading the whole vocabulary would read the whole index.
    const candidates = await Promise.all([
      listWordsByPrefix(database, letters[0], {
        minLength: letters.length - maxEditCount,
        maxLength: letters.length + maxEditCount,
      }),
      listKnownWords(database, listFirstLetterVariants(word)),
    ]);
    return findClosestWord(word, candidates.flat());
  }

  async function listUnknownWords(query) {
    const words = parseQuery(query).filter(term => term.kind === 'word');
    const matchLists = await Promise.all(
      words.map(({ forms }) =>
        listEntryKeys(database, { query: forms[0] }, { limit: 1 }),
      ),
    );
    return words.filter((_, index) => matchLists[index].length === 0);
  }

  async function suggestSpelling(filter) {
    if (filter.query?.length > MAX_CORRECTED_QUERY_LENGTH) {
      return null;
    }
    const unknownWords = await listUnknownWords(filter.query);
    if (
      unknownWords.length === 0 ||
      unknownWords.length > MAX_CORRECTED_WORD_COUNT
    ) {
      return null;
    }
    let query = removeUnstorableCharacters(filter.query);
    // Replacing from the end keeps the earlier offsets valid.
    for (const { forms, start, end } of unknownWords.reverse()) {
      const correction = await correctWord(forms[0]);
      if (correction === null) {
        return null;
      }
      query = query.slice(0, start) + correction + query.slice(end);
    }
    const entryCount = await countMatchingEntries(database, {
      ...filter,
      query,
    });
    return entryCount > 0 ? { query: query.trim(), entryCount } : null;
  }

  async function listRelaxations(filter) {
    const relaxations = await Promise.all(
      RELAXABLE_FILTER_NAMES.filter(name => isFilterSet(filter[name])).map(
        async filterName => ({
          filterName,
          entryCount: await countMatchingEntries(database, {
            ...filter,
            [filterName]: null,
          }),
        }),
      ),
    );
    return relaxations.filter(({ entryCount }) => entryCount > 0);
  }

  const listRecentSearches = () => settings.get(RECENT_SEARCHES_SETTING);
  const saveRecentSearches = queries =>
    settings.set(RECENT_SEARCHES_SETTING, queries);
  const listOtherSearches = query =>
    listRecentSearches().filter(other => foldText(other) !== foldText(query));

  return {
    async getSearchSuggestions(filter) {
      const [relaxations, spelling] = await Promise.all([
        listRelaxations(filter),
        suggestSpelling(filter),
      ]);
      return { relaxations, spelling };
    },

    listRecentSearches,

    addRecentSearch(input) {
      const query = normalizeName(input);
      if (query !== '') {
        saveRecentSearches(
          [query, ...listOtherSearches(query)].slice(
            0,
            MAX_RECENT_SEARCH_COUNT,
          ),
        );
      }
    },

    removeRecentSearch: query => saveRecentSearches(listOtherSearches(query)),

    clearRecentSearches: () => saveRecentSearches([]),
  };
}
