import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Screen } from '../../components/Screen';
import { useJournalBrowser } from '../../hooks/journal/useJournalBrowser';
import {
  EMPTY_FILTER,
  isFilterActive,
} from '../../hooks/journal/useJournalFilter';
import { TemplateChooserSheet } from '../editor/TemplateChooserSheet';
import { CalendarView } from './components/CalendarView';
import { EmptyJournal } from './components/EmptyJournal';
import { Filters } from './components/Filters';
import { JournalHeader } from './components/JournalHeader';
import { ListView } from './components/ListView';
import { LoadError } from './components/LoadError';
import { NewEntryButton } from './components/NewEntryButton';
import { PhotosView } from './components/PhotosView';
import { ResultSummary } from './components/ResultSummary';
import { SearchBar } from './components/SearchBar';
import { SelectionBar } from './components/SelectionBar';
import { SelectionHeader } from './components/SelectionHeader';

const VIEWS = { list: ListView, calendar: CalendarView, photos: PhotosView };

function Results({ browser, onWrite }) {
  const { filter, view, selection, resultCount, changeFilter } = browser;
  const ResultView = VIEWS[view];
  // Paging the calendar sets the month, which must not shift its arrows.
  const showsSummary = isFilterActive(
    view === 'calendar' ? { ...filter, month: null } : filter,
  );

  return (
    <>
      {!selection.isSelecting && (
        <SearchBar
          searchText={browser.searchText}
          onSearch={query => changeFilter({ query })}
          view={view}
          onViewChange={browser.setView}
        />
      )}
      <Filters
        filter={filter}
        resultCount={resultCount}
        onChange={changeFilter}
        onToggle={browser.toggleFilterValue}
      />
      {showsSummary && (
        <ResultSummary
          query={filter.query}
          resultCount={resultCount}
          onClear={() => changeFilter(EMPTY_FILTER)}
        />
      )}
      <ResultView
        filter={browser.viewFilter}
        countsByMonth={browser.countsByMonth}
        resultCount={resultCount}
        selection={selection}
        onFilterChange={changeFilter}
        onViewChange={browser.setView}
        onOpenEntry={browser.openEntry}
        onWrite={onWrite}
      />
      {selection.isSelecting ? (
        <SelectionBar selection={selection} />
      ) : (
        <NewEntryButton onPress={onWrite} />
      )}
    </>
  );
}

export function JournalScreen() {
  const browser = useJournalBrowser();
  const { selection, totalCount, error } = browser;
  const [chooser, setChooser] = useState({ isVisible: false });
  const hasEntries = totalCount > 0 && !error;

  function openChooser(date) {
    Keyboard.dismiss();
    setChooser({ isVisible: true, date });
  }

  return (
    <Screen>
      {selection.isSelecting ? (
        <SelectionHeader
          selection={selection}
          resultCount={browser.viewResultCount}
        />
      ) : (
        <JournalHeader
          hasEntries={hasEntries}
          sort={browser.filter.sort}
          onSortChange={browser.setSort}
          onSelect={browser.startSelecting}
        />
      )}
      {error && <LoadError error={error} />}
      {totalCount === 0 && !error && <EmptyJournal onWrite={openChooser} />}
      {hasEntries && <Results browser={browser} onWrite={openChooser} />}
      <TemplateChooserSheet
        {...chooser}
        onClose={() => setChooser({ ...chooser, isVisible: false })}
      />
    </Screen>
  );
}
