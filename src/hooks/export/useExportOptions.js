import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { PDF_STYLE_IDS } from '../../constants/export';
import { useServices } from '../../context/ServicesContext';
import { shiftMonth } from '../../domain/journal/months';
import { useBrowsingOptions } from '../journal/useJournalQuery';
import { useToday } from '../journal/useToday';
import { useIsPro } from '../useIsPro';

const DEFAULT_FORMAT = 'markdown';

/** The choices on the Export screen, and how much they include. */
export function useExportOptions(collectionId) {
  const { exporter } = useServices();
  const today = useToday();
  const isPro = useIsPro();
  const [range, setRange] = useState({
    type: collectionId ? 'favorites' : 'all',
    collectionId,
    fromDay: `${shiftMonth(today, -1)}-01`,
    toDay: today,
  });
  const [chosenFormat, setFormat] = useState(DEFAULT_FORMAT);
  const [styleId, setStyleId] = useState(PDF_STYLE_IDS[0]);
  const counts = useQuery({
    queryKey: ['journal', 'countRange', range],
    queryFn: () => exporter.countRange(range),
    ...useBrowsingOptions(),
  });
  const format =
    chosenFormat === 'pdf' && !isPro ? DEFAULT_FORMAT : chosenFormat;

  return { range, setRange, format, setFormat, styleId, setStyleId, counts };
}
