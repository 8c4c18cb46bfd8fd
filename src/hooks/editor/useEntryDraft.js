import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import {
  createDraftFields,
  getDraftFields,
} from '../../domain/editor/draftFields';
import {
  createTimestamp,
  createTimestampOnDay,
} from '../../domain/journal/entryDate';
import { createEntryDraft } from '../../services/editor/createEntryDraft';
import { useAnnounceNewEntry } from './useAnnounceNewEntry';

/**
 * Starts one autosaving draft, of `entry` or else of a new entry. Later values
 * of the parameters are ignored.
 */
export function useEntryDraft({ entry, templateId, date, title }) {
  const { t } = useTranslation();
  const { journal, platform } = useServices();

  function createNewFields() {
    const nowMs = platform.clock.now();
    return createDraftFields({
      title,
      templateId,
      prompts: templateId
        ? t(`templates.${templateId}.prompts`, { returnObjects: true })
        : undefined,
      createdAt: date
        ? createTimestampOnDay(date, nowMs)
        : createTimestamp(nowMs),
    });
  }

  const [draft] = useState(() =>
    createEntryDraft({
      journal,
      appState: platform.appState,
      entry,
      initialFields: entry ? getDraftFields(entry) : createNewFields(),
    }),
  );

  const announceNewEntry = useAnnounceNewEntry();
  const onEndRef = useRef(entry ? null : announceNewEntry);

  useEffect(() => {
    const endSession = draft.start();
    const onEnd = onEndRef.current;
    return () => {
      endSession().then(() => onEnd?.(draft.id));
    };
  }, [draft]);

  return { draft, ...useSyncExternalStore(draft.subscribe, draft.getState) };
}
