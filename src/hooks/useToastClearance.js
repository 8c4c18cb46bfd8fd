import omit from 'lodash/omit';
import { useContext, useEffect, useId } from 'react';
import { SetToastClearancesContext } from '../context/FeedbackContext';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Keeps toasts above the bottom `height` of the window while on screen. */
export function useToastClearance(height) {
  const id = useId();
  const setClearances = useContext(SetToastClearancesContext);
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    // The launch error screen has no ToastProvider.
    if (setClearances && isFocused && height > 0) {
      setClearances(clearances => ({ ...clearances, [id]: height }));
      return () => setClearances(clearances => omit(clearances, [id]));
    }
  }, [height, id, isFocused, setClearances]);
}
