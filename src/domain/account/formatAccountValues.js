import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

const BYTES_PER_MEGABYTE = 1024 ** 2;
const BYTES_PER_GIGABYTE = 1024 ** 3;

export const formatDate = timeMs => format(timeMs, 'd MMMM yyyy');

/** '9:41' for today, else '8 Jan, 9:41'. */
export const formatSyncTime = (timeMs, nowMs) =>
  format(timeMs, isSameDay(timeMs, nowMs) ? 'H:mm' : 'd MMM, H:mm');

export function formatByteCount(byteCount) {
  const [unitSize, unit] =
    byteCount >= BYTES_PER_GIGABYTE
      ? [BYTES_PER_GIGABYTE, 'GB']
      : [BYTES_PER_MEGABYTE, 'MB'];
  return `${Math.ceil((byteCount / unitSize) * 10) / 10} ${unit}`;
}
