import uniqBy from 'lodash/uniqBy';
import { queryByIds } from './sql';

// Tags and photos are packed into one column each, so that a page takes one
// query. Names and paths hold no tab or line feed.
const packRows = (columns, source) =>
  `(SELECT group_concat(${columns.join(' || char(9) || ')}, char(10)) FROM ${source})`;

/** Splits a packed column into rows, ordered by their first value. */
function unpackRows(packedRows) {
  return (packedRows?.split('\n') ?? [])
    .map(row => row.split('\t'))
    .sort((left, right) => left[0] - right[0]);
}

const PACKED_TAGS = packRows(
  ['position', 'id', 'name', 'color'],
  'visible_entry_tags WHERE entry_id = entries.id',
);
const PACKED_PHOTOS = packRows(
  ['position', 'id', 'path', 'width', 'height', 'is_downloaded'],
  'photo_references CROSS JOIN photos ON photos.id = photo_id WHERE owner_id = entries.id',
);

const toTag = row => ({ id: row[1], name: row[2], color: row[3] });
const toPhoto = row => ({
  id: row[1],
  path: row[2],
  width: Number(row[3]),
  height: Number(row[4]),
  state: row[5] === '1' ? 'ready' : 'remote',
});

/**
 * What a list shows of each of `ids`, in that order, with at most `textLength`
 * characters of text. `note` is null unless the entry is a favorite.
 */
export async function listEntrySummaries(database, ids, textLength) {
  const rows = await queryByIds(
    database,
    ids,
    list => `SELECT entries.id, title, template_id AS templateId, mood,
        created_at AS createdAt, entries.sync_state AS syncState, note,
        substr(text, 1, ?) AS text, ${PACKED_TAGS} AS tags, ${PACKED_PHOTOS} AS photos
      FROM entries
      CROSS JOIN entry_bodies ON entry_bodies.entry_id = entries.id
      LEFT JOIN favorites ON favorites.id = entries.id AND favorites.deleted_at IS NULL
      WHERE entries.id IN (${list})`,
    [textLength],
  );
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return ids
    .map(id => rowsById.get(id))
    .filter(Boolean)
    .map(row => ({
      ...row,
      tags: uniqBy(unpackRows(row.tags).map(toTag), 'id'),
      photos: unpackRows(row.photos).map(toPhoto),
    }));
}
