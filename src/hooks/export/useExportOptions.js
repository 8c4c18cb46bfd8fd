import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { PDF_STYLE_IDS } from '../../constants/export';
import { useServices } from '../../context/ServicesContext';
import { shiftMonth } from '../../domain/journal/months';
import { useBrowsingOptions } from '../journal/useJournalQuery';
import { useToday } from '../journal/useToday';
import { useIsPro } from '../useIsPro';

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
  const [freeFormat, setFreeFormat] = useState('markdown');
  const [isPdfChosen, setIsPdfChosen] = useState(false);
  const [styleId, setStyleId] = useState(PDF_STYLE_IDS[0]);
  const counts = useQuery({
    queryKey: ['journal', 'countRange', range],
    queryFn: () => exporter.countRange(range),
    ...useBrowsingOptions(),
  });
  const format = isPdfChosen && isPro ? 'pdf' : freeFormat;

  function setFormat(nextFormat) {
    setIsPdfChosen(nextFormat === 'pdf');
    if (nextFormat !== 'pdf') {
      setFreeFormat(nextFormat);
    }
  }

  return { range, setRange, format, setFormat, styleId, setStyleId, counts };
}
