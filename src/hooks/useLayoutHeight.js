import { useState } from 'react';

/** Returns `[height, onLayout]`. The height is 0 until the first layout. */
export function useLayoutHeight() {
  const [height, setHeight] = useState(0);
  return [height, event => setHeight(event.nativeEvent.layout.height)];
}
