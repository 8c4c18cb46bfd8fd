import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { foldText } from '../../domain/journal/searchTerms';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { SearchField } from '../SearchField';

const SEARCH_MIN_TAG_COUNT = 13;
const TAGS_PER_PAGE = 50;

/**
 * A group of `renderTag(tag)` rows. A long list gains a search field and is
 * shown a page at a time.
 */
export function TagOptionList({ tags, renderTag }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [visibleCount, setVisibleCount] = useState(TAGS_PER_PAGE);
  const foldedQuery = foldText(searchText.trim());
  const matchingTags = tags.filter(tag =>
    foldText(tag.name).includes(foldedQuery),
  );

  return (
    <>
      {(tags.length >= SEARCH_MIN_TAG_COUNT || searchText !== '') && (
        <SearchField
          label={t('tagManager.find')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matchingTags.length > 0 ? (
        <ListGroup dividerInset={38}>
          {matchingTags.slice(0, visibleCount).map(renderTag)}
        </ListGroup>
      ) : (
        <AppText color="textMuted" className="py-6 text-center">
          {t('tagManager.noMatch')}
        </AppText>
      )}
      {matchingTags.length > visibleCount && (
        <Button
          label={t('tagManager.showMore')}
          variant="text"
          size="medium"
          onPress={() => setVisibleCount(visibleCount + TAGS_PER_PAGE)}
        />
      )}
    </>
  );
}
