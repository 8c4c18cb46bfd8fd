import { EntryUnavailable } from '../../components/journal/EntryUnavailable';
import { Screen } from '../../components/Screen';
import { useAdjacentEntryIds } from '../../hooks/reader/useAdjacentEntryIds';
import { useEntry } from '../../hooks/reader/useEntry';
import { EntryPage } from './components/EntryPage';

export function EntryReaderScreen({ navigation, route }) {
  const entryQuery = useEntry(route.params.entryId);
  const adjacentIds = useAdjacentEntryIds(route.params);
  const entry = entryQuery.data;

  if (!entry || entry.deletedAt !== null) {
    return <EntryUnavailable query={entryQuery} />;
  }
  return (
    <Screen isFullBleed>
      <EntryPage
        entry={entry}
        query={route.params.filter?.query ?? ''}
        paging={{
          ...adjacentIds,
          onOpen: entryId => navigation.setParams({ entryId }),
        }}
      />
    </Screen>
  );
}
