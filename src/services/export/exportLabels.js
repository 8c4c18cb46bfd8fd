import {
  formatEntryDate,
  formatEntryTime,
} from '../../domain/journal/entryDate';
import { formatMonth } from '../../domain/journal/months';
import { getEntryTitle } from '../../localization/getEntryTitle';
import { i18n } from '../../localization/i18n';

export function getEntryLabels(entry) {
  return {
    displayTitle: getEntryTitle(entry),
    dateLabel: `${formatEntryDate(entry.createdAt, 'EEEE d MMMM yyyy')} · ${formatEntryTime(entry.createdAt)}`,
    moodLabel: entry.mood ? i18n.t(`moods.${entry.mood}`) : '',
    favoriteLabel: entry.favorite ? i18n.t('export.file.favorite') : '',
  };
}

export function listTextHeaderLines(entry) {
  const { displayTitle, dateLabel, moodLabel, favoriteLabel } =
    getEntryLabels(entry);
  const details = {
    mood: moodLabel,
    tags: entry.tags.map(tag => tag.name).join(', '),
    collections: entry.collectionNames.join(', '),
    note: entry.note,
  };
  return [
    displayTitle,
    favoriteLabel ? `${dateLabel} · ${favoriteLabel}` : dateLabel,
    ...Object.entries(details)
      .filter(([, value]) => value)
      .map(([name, value]) => `${i18n.t(`export.file.${name}`)}: ${value}`),
  ];
}

/** `volumeNumber` is null for a book in one volume. */
export function getCoverLabels({ title, entries, volumeNumber }) {
  const months = entries.map(entry => entry.month).sort();
  const bounds = new Set([months[0], months.at(-1)]);
  return {
    title,
    period: [...bounds].map(month => formatMonth(month)).join(' – '),
    imprint: [
      volumeNumber && i18n.t('export.volume', { number: volumeNumber }),
      i18n.t('common.entryCount', { count: entries.length }),
    ]
      .filter(Boolean)
      .join(' · '),
  };
}
