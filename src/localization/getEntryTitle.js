import { formatEntryDate, toPickerDate } from '../domain/journal/entryDate';
import { i18n } from './i18n';

const PERIODS = [
  { name: 'night', endHour: 5 },
  { name: 'morning', endHour: 12 },
  { name: 'afternoon', endHour: 17 },
  { name: 'evening', endHour: 22 },
  { name: 'night', endHour: 24 },
];

/** An untitled entry is named by when it was written: "Sunday morning". */
export function getEntryTitle({ title, createdAt }) {
  if (title) {
    return title;
  }
  const hour = toPickerDate(createdAt).getHours();
  const period = PERIODS.find(({ endHour }) => hour < endHour);
  return i18n.t(`entryCard.untitled.${period.name}`, {
    weekday: formatEntryDate(createdAt, 'EEEE'),
  });
}
