import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import range from 'lodash/range';
import { formatEntryDate } from './entryDate';

// A month is 'YYYY-MM', so months sort and compare as text.

export const formatMonth = (month, pattern = 'MMMM yyyy') =>
  formatEntryDate(month, pattern);

export const shiftMonth = (month, monthCount) =>
  format(addMonths(parseISO(month), monthCount), 'yyyy-MM');

export const getMonthYear = month => Number(month.slice(0, 4));

export const listMonthsOfYear = year =>
  range(12).map(index => shiftMonth(`${year}-01`, index));
