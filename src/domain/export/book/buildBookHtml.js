import { escapeUTF8 as escapeHtml } from 'entities';
import chunk from 'lodash/chunk';
import sum from 'lodash/sum';
import { removeUnansweredPrompts } from '../../journal/sections';
import { drawMoodFace, HEART } from './ornaments';
import { buildStyleSheet, getBookStyle } from './styles';

// The print view may load the photos and nothing else.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data: file:; style-src 'unsafe-inline'";
const LONG_TITLE_LENGTH = 16;
const PHOTOS_PER_ROW = 2;
// As a fraction of the text width.
const MAX_PHOTO_ROW_HEIGHT = 0.75;
// A capital letter that starts a paragraph of at least two lines. Scripts with
// joined letters have no capitals, so they never match.
const DROP_CAP_PATTERN = /^<p>\p{Lu}[^<]{90}/u;

/** Photos in a row share one height and are never cropped. */
function buildPhotoRow(photos) {
  const ratios = photos.map(({ width, height }) => width / height || 1);
  const widthPercent = Math.min(1, sum(ratios) * MAX_PHOTO_ROW_HEIGHT) * 100;
  const cells = photos.map(
    ({ source }, index) =>
      `<div style="flex: ${Math.round(ratios[index] * 1000)} 1 0"><img alt="" src="${source}"></div>`,
  );
  return `<div class="photos" style="width: ${Math.round(widthPercent)}%">${cells.join('')}</div>`;
}

function buildDetails({ mood, moodLabel, favoriteLabel, tags }) {
  const details = [
    mood && drawMoodFace(mood) + escapeHtml(moodLabel),
    favoriteLabel && HEART + escapeHtml(favoriteLabel),
    tags.map(tag => `<bdi>${escapeHtml(tag.name)}</bdi>`).join(' · '),
  ];
  return details
    .filter(Boolean)
    .map(detail => `<span>${detail}</span>`)
    .join('');
}

function buildText(body) {
  // This also reduces the body to the allowed tags, without attributes.
  const html = removeUnansweredPrompts(body);
  const className = DROP_CAP_PATTERN.test(html) ? 'text drop-cap' : 'text';
  return `<div class="${className}">${html.replace(/<(ul|ol|blockquote)>/g, '<$1 dir="auto">')}</div>`;
}

function buildEntry(entry, { ornament, leadRowCount = 0 }) {
  const photoRows = chunk(entry.photos, PHOTOS_PER_ROW).map(buildPhotoRow);
  return `<article class="entry">${photoRows.slice(0, leadRowCount).join('')}
    <header>
      <p class="date">${escapeHtml(entry.dateLabel)}</p>
      <h1>${escapeHtml(entry.displayTitle)}</h1>
      <div class="details">${buildDetails(entry)}</div>
      ${ornament}
    </header>
    ${buildText(entry.body)}
    ${entry.note ? `<p class="note">${escapeHtml(entry.note)}</p>` : ''}
    ${photoRows.slice(leadRowCount).join('')}
  </article>`;
}

function buildCover({ title, period, imprint }, { drawCover }) {
  return `<section class="cover">${drawCover()}
    <div class="cover-text">
      <h1 class="${title.length > LONG_TITLE_LENGTH ? 'long' : ''}">${escapeHtml(title)}</h1>
      <p class="period">${escapeHtml(period)}</p>
      <p class="imprint">${escapeHtml(imprint)}</p>
    </div>
  </section>`;
}

/**
 * A cover, then the entries: short ones share a page, and one that does not fit
 * starts the next page. An entry also carries its localized
 * `displayTitle`, `dateLabel`, `moodLabel` and `favoriteLabel`, and each of its
 * photos a `source`: a data URI or a percent-encoded file URI.
 */
export function buildBookHtml({ styleId, cover, entries }) {
  const style = getBookStyle(styleId);
  return `<!DOCTYPE html>
<html><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(cover.title)}</title>
<style>${buildStyleSheet(styleId)}</style>
</head><body>${buildCover(cover, style)}${entries.map(entry => buildEntry(entry, style)).join('')}</body></html>`;
}
