import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { findByName } from '../../domain/journal/names';
import { foldText } from '../../domain/journal/searchTerms';
import { useTags } from '../journal/useTags';

const MAX_SUGGESTION_COUNT = 40;

/** The tags that match the typed `name`, most used first, and their creation. */
export function useTagSuggestions(name) {
  const { journal } = useServices();
  const { data: tags = [], isPending } = useTags();
  const foldedName = foldText(name.trim());
  const exactTag = findByName(tags, name);
  const otherTags = tags.filter(
    tag => tag !== exactTag && foldText(tag.name).includes(foldedName),
  );

  return {
    suggestions: [...(exactTag ? [exactTag] : []), ...otherTags].slice(
      0,
      MAX_SUGGESTION_COUNT,
    ),
    isNewName: name.trim() !== '' && !exactTag,
    hasNoTags: !isPending && tags.length === 0,
    creation: useMutation({
      mutationFn: () => journal.createTag(name),
      meta: { showsOwnError: true },
    }),
  };
}
