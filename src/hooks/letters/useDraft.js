import { useMutation, useQuery } from '@tanstack/react-query';
import debounce from 'lodash/debounce';
import { useEffect, useId, useMemo, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { normalizeBody } from '../../domain/letters/letterBody';
import { useAccountKey } from './useAccountKey';

const AUTOSAVE_DELAY_MS = 500;
const AUTOSAVE_MAX_WAIT_MS = 3000;

/** Reads the draft afresh for each screen; see `letters.openDraft`. */
export function useInitialDraft({ letterId, friendId }) {
  const { letters } = useServices();
  return useQuery({
    queryKey: useAccountKey('letterDraft', useId(), letterId, friendId),
    queryFn: () => letters.openDraft({ letterId, friendId }),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Holds the draft, and saves it while typing, on leaving and in the background. */
export function useDraft(initialDraft, { onSent }) {
  const { letters, platform } = useServices();
  const [draft, setDraft] = useState(initialDraft);
  const latestDraftRef = useRef(initialDraft);
  const { mutate: saveDraft } = useMutation({ mutationFn: letters.saveDraft });
  const autosave = useMemo(
    () =>
      debounce(saveDraft, AUTOSAVE_DELAY_MS, { maxWait: AUTOSAVE_MAX_WAIT_MS }),
    [saveDraft],
  );

  useEffect(() => {
    const unsubscribe = platform.appState.subscribe(() => autosave.flush());
    return () => {
      unsubscribe();
      autosave.flush();
    };
  }, [autosave, platform]);

  function updateDraft(fields) {
    latestDraftRef.current = { ...latestDraftRef.current, ...fields };
    setDraft(latestDraftRef.current);
    autosave(latestDraftRef.current);
  }

  const attachment = useMutation({
    mutationFn: savedId => letters.attachPostcard(draft, savedId),
    onSuccess(postcardId) {
      updateDraft({ postcardId, postcardState: 'local' });
      autosave.flush();
    },
  });

  const sending = useMutation({
    mutationFn: () => letters.sendLetter(latestDraftRef.current),
    onSuccess() {
      autosave.cancel();
      onSent();
    },
  });

  return {
    draft,
    isSending: sending.isPending,
    setBody: text => updateDraft({ body: normalizeBody(text) }),
    setCorrespondent: correspondent => updateDraft({ correspondent }),
    attachPostcard: attachment.mutate,
    removePostcard: () => updateDraft({ postcardId: null }),
    sendLetter: () => sending.mutate(),
    cancelAutosave: autosave.cancel,
  };
}
