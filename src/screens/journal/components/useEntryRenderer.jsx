import { useCallback } from 'react';
import { View } from 'react-native';
import { EntryCard } from '../../../components/journal/EntryCard';

/** Returns `renderEntry(entry)`: a card that opens, or toggles while selecting. */
export function useEntryRenderer({ selectedIds, toggleEntry }, onOpenEntry) {
  return useCallback(
    entry => (
      <View className="px-5 pb-3">
        <EntryCard
          entry={entry}
          isSelected={selectedIds?.has(entry.id)}
          onPress={selectedIds ? toggleEntry : onOpenEntry}
          onLongPress={toggleEntry}
        />
      </View>
    ),
    [onOpenEntry, selectedIds, toggleEntry],
  );
}
