import xor from 'lodash/xor';
import { useEffect, useMemo, useState } from 'react';
import { useSetting } from '../useSetting';
import { useTags } from './useTags';

const SORT_SETTING = { key: 'journalSort', defaultValue: 'newest' };

export const EMPTY_FILTER = {
  query: '',
  favorite: false,
  tagIds: [],
  tagMatch: 'any',
  moods: [],
  month: null,
};

export const isFilterActive = ({ query, favorite, tagIds, moods, month }) =>
  Boolean(query || favorite || tagIds.length || moods.length || month);

/** The Journal's filter. `searchText` is the query as it was typed. */
export function useJournalFilter() {
  const [fields, setFields] = useState(EMPTY_FILTER);
  const [sort, setSort] = useSetting(SORT_SETTING);
  const { data: tags } = useTags();

  // A tag that was deleted or merged has no chip left to remove it with.
  useEffect(() => {
    const isKnownTag = id => !tags || tags.some(tag => tag.id === id);
    setFields(current =>
      current.tagIds.every(isKnownTag)
        ? current
        : { ...current, tagIds: current.tagIds.filter(isKnownTag) },
    );
  }, [tags]);

  const filter = useMemo(
    () => ({ ...fields, query: fields.query.trim(), sort }),
    [fields, sort],
  );

  const actions = useMemo(
    () => ({
      changeFilter: changes =>
        setFields(current => ({ ...current, ...changes })),
      toggleFilterValue: (name, value) =>
        setFields(current => ({
          ...current,
          [name]: xor(current[name], [value]),
        })),
    }),
    [],
  );

  return { filter, searchText: fields.query, setSort, ...actions };
}
