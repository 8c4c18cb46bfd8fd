import { useMutation } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

const PROGRESS_INTERVAL_MS = 100;
const IDLE = { status: 'idle' };

/**
 * Runs one export at a time. `run.status` is 'idle', 'running' (with
 * `progress`), 'failed' (with `error`) or 'finished' (with `result`). `reset`
 * and unmounting cancel the export and release its file.
 */
export function useExportRun({ onFinish }) {
  const { exporter } = useServices();
  const [run, setRun] = useState(IDLE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function start(request) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateRun = nextRun => !signal.aborted && setRun(nextRun);
    const onProgress = throttle(
      progress => updateRun({ status: 'running', progress }),
      PROGRESS_INTERVAL_MS,
    );

    updateRun({ status: 'running', progress: null });
    try {
      const result = await exporter.createExport(request, {
        signal,
        onProgress,
      });
      if (signal.aborted) {
        await exporter.discardExport(result);
        return;
      }
      signal.addEventListener('abort', () => exporter.discardExport(result));
      updateRun({ status: 'finished', result });
      onFinish(result);
    } catch (error) {
      updateRun({ status: 'failed', error });
    } finally {
      onProgress.cancel();
    }
  }

  function reset() {
    controllerRef.current?.abort();
    setRun(IDLE);
  }

  return { run, start, reset };
}

export function useShareExport() {
  const { exporter } = useServices();
  return useMutation({ mutationFn: result => exporter.shareExport(result) });
}
