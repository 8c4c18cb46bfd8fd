import { EntryUnavailable } from '../../components/journal/EntryUnavailable';
import { useInitialEntry } from '../../hooks/editor/useInitialEntry';
import { EntryForm } from './components/EntryForm';

function StoredEntryForm({ entryId }) {
  const query = useInitialEntry(entryId);

  return query.data ? (
    <EntryForm entry={query.data} />
  ) : (
    <EntryUnavailable query={query} />
  );
}

export function EntryEditorScreen({ route }) {
  const { entryId, ...newEntryParams } = route.params ?? {};

  return entryId ? (
    <StoredEntryForm entryId={entryId} />
  ) : (
    <EntryForm {...newEntryParams} />
  );
}
