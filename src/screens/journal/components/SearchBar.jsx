import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useRecentSearches } from '../../../hooks/journal/useRecentSearches';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { RecentSearches } from './RecentSearches';

const VIEW_ICONS = {
  list: faListUl,
  calendar: faCalendarDays,
  photos: faImage,
};

/** The search field, the view switch, and recent searches while typing. */
export function SearchBar({ searchText, onSearch, view, onViewChange }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { recentSearches, addRecentSearch, clearRecentSearches } =
    useRecentSearches();
  // Typing outlasts focus, so that a tap on a recent search still lands on it.
  const [isTyping, setIsTyping] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const isFieldExpanded = isNarrow && isTyping && isFocused;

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
          placeholder={t(isNarrow ? 'journal.searchShort' : 'journal.search')}
          value={searchText}
          onChangeText={onSearch}
          onFocus={() => {
            setIsTyping(true);
            setIsFocused(true);
          }}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={() => submitSearch(searchText)}
        />
        {!isFieldExpanded && (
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
        )}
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
