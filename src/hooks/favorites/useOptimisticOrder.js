import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

/**
 * Shows a move at once, until `items` is refetched or the write fails.
 * `saveMove(id, { afterId })` receives the ID of the item now directly above.
 */
export function useOptimisticOrder(items, saveMove) {
  const [order, setOrder] = useState(null);
  const orderedItems = order?.sourceItems === items ? order.items : items;
  const { mutate } = useMutation({
    mutationFn: ({ id, afterId }) => saveMove(id, { afterId }),
    onError: () => setOrder(null),
  });

  function moveItem(fromIndex, toIndex) {
    if (fromIndex === toIndex) {
      return;
    }
    const nextItems = [...orderedItems];
    const [item] = nextItems.splice(fromIndex, 1);
    nextItems.splice(toIndex, 0, item);
    setOrder({ sourceItems: items, items: nextItems });
    mutate({ id: item.id, afterId: nextItems[toIndex - 1]?.id ?? null });
  }

  return { orderedItems, moveItem };
}
