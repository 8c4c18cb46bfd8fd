import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useRecentSearches } from '../../../hooks/journal/useRecentSearches';
import { RecentSearches } from './RecentSearches';

const VIEW_ICONS = {
  list: faListUl,
  calendar: faCalendarDays,
  photos: faImage,
};
const LONG_PLACEHOLDER_MIN_WIDTH = 370;

/** The search field, the view switch, and recent searches while typing. */
export function SearchBar({ searchText, onSearch, view, onViewChange }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { recentSearches, addRecentSearch, clearRecentSearches } =
    useRecentSearches();
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      setIsTyping(false),
    );
    return () => subscription.remove();
  }, []);

  function submitSearch(query) {
    addRecentSearch(query);
    onSearch(query);
    setIsTyping(false);
    Keyboard.dismiss();
  }

  return (
    <>
      <View className="mt-1 flex-row items-center gap-2 px-5">
        <SearchField
          className="flex-1"
          label={t('journal.search')}
          placeholder={t(
            width / fontScale < LONG_PLACEHOLDER_MIN_WIDTH
              ? 'journal.searchShort'
              : 'journal.search',
          )}
          value={searchText}
          onChangeText={onSearch}
          onFocus={() => setIsTyping(true)}
          onSubmitEditing={() => submitSearch(searchText)}
        />
        <SegmentedControl
          label={t('journal.views.label')}
          value={view}
          options={Object.entries(VIEW_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`journal.views.${value}`),
          }))}
          onChange={nextView => {
            setIsTyping(false);
            Keyboard.dismiss();
            onViewChange(nextView);
          }}
        />
      </View>
      {isTyping && searchText === '' && recentSearches.length > 0 && (
        <RecentSearches
          queries={recentSearches}
          onSelect={submitSearch}
          onClear={clearRecentSearches}
        />
      )}
    </>
  );
}
