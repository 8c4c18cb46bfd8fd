import { useEffect, useRef, useState } from 'react';
import { useBackHandler } from '../../hooks/useBackHandler';
import { Overlay } from './Overlay';
import { SheetPanel, SLIDE_DURATION_MS } from './SheetPanel';

/**
 * A sheet with a `title`, an optional `headerAction` in place of its Close
 * button, scrolling `children` and a fixed `footer`. Its content mounts afresh
 * each time it opens. With `isScrollable={false}` the children bring their own
 * list.
 */
export function BottomSheet({ isVisible, onClose, ...content }) {
  const [isMounted, setIsMounted] = useState(isVisible);
  const [wasVisible, setWasVisible] = useState(isVisible);
  const [openCount, setOpenCount] = useState(0);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) {
      setIsMounted(true);
      setOpenCount(openCount + 1);
    }
  }

  // While sliding out, the sheet keeps what it last showed.
  const visibleContentRef = useRef(content);
  useEffect(() => {
    if (isVisible) {
      visibleContentRef.current = content;
    }
  });

  useEffect(() => {
    if (!isVisible && isMounted) {
      const timeout = setTimeout(() => setIsMounted(false), SLIDE_DURATION_MS);
      return () => clearTimeout(timeout);
    }
  }, [isVisible, isMounted]);

  useBackHandler(isVisible, onClose);

  if (!isMounted) {
    return null;
  }
  return (
    <Overlay key={openCount} isClosing={!isVisible}>
      <SheetPanel
        isVisible={isVisible}
        onClose={onClose}
        {...(isVisible ? content : visibleContentRef.current)}
      />
    </Overlay>
  );
}
