import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useListBottomPadding } from './NewEntryButton';

// A new entry should appear at the top, not be inserted above the viewport.
const NO_SCROLL_ANCHORING = { disabled: true };

const getRowKey = row => row.id;

/** The list under each view. It returns to the top when `resetKey` changes. */
export function ResultList({ ref, resetKey, ...listProps }) {
  const ownRef = useRef(null);
  const listRef = ref ?? ownRef;
  const paddingBottom = useListBottomPadding();
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, resetKey]);

  return (
    <FlashList
      ref={listRef}
      testID="journal-results"
      keyExtractor={getRowKey}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      onEndReachedThreshold={2}
      contentContainerStyle={{ paddingBottom }}
      {...listProps}
    />
  );
}
