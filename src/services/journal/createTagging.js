import { v4 as createUuid } from 'uuid';
import { buildMarkEntriesChanged } from '../../database/journal/entryRecords';
import { listIndexedTagCounts } from '../../database/journal/searchIndex';
import {
  buildTagAddition,
  buildTagRemoval,
  buildTagWrites,
  listTagRecords,
  listTagsByEntry,
} from '../../database/journal/tags';
import { AppError } from '../../domain/AppError';
import { pickLeastUsedColor } from '../../domain/journal/colors';
import { findByName, parseTagName } from '../../domain/journal/names';
import { filterVisibleTags } from '../../domain/journal/tagAliases';

const toTag = ({ id, name, color }) => ({ id, name, color });

function getVisibleTag(records, id) {
  const tag = filterVisibleTags(records).find(record => record.id === id);
  if (!tag) {
    throw new AppError('tagNotFound', `No tag has id ${id}`);
  }
  return tag;
}

export function createTagging({ database, writer }) {
  /** `planChange(records, nowMs)` returns `{ changedTag, result }`. */
  function commitTag(planChange) {
    return writer.commit(async nowMs => {
      const records = await listTagRecords(database);
      const { changedTag, result } = planChange(records, nowMs);
      const changedTags = changedTag ? [writer.markChanged(changedTag)] : [];
      const plan = await buildTagWrites(database, records, changedTags);
      return { ...plan, result };
    });
  }

  /** Reverses a merge or deletion. If the name is taken by now, merges there. */
  function restoreTag(id) {
    return commitTag(records => {
      const tag = records.find(record => record.id === id);
      const others = filterVisibleTags(records).filter(other => other !== tag);
      const mergedIntoId = findByName(others, tag.name)?.id ?? null;
      return { changedTag: { ...tag, deletedAt: null, mergedIntoId } };
    });
  }

  /** `additions` is `[{ tagId, entryIds }]`. */
  function planEntryTagChange(additions, buildChange, nowMs) {
    const entryIds = [...new Set(additions.flatMap(item => item.entryIds))];
    return {
      entryIds,
      statements: [
        ...additions.flatMap(item => buildChange(item.entryIds, item.tagId)),
        ...buildMarkEntriesChanged(entryIds, nowMs),
      ],
    };
  }

  return {
    /** Every tag with its `entryCount`, most used first. */
    async listTags() {
      const [records, countRows] = await Promise.all([
        listTagRecords(database),
        listIndexedTagCounts(database),
      ]);
      const counts = new Map(countRows.map(row => [row.tagId, row.entryCount]));
      return filterVisibleTags(records)
        .map(tag => ({ ...toTag(tag), entryCount: counts.get(tag.id) ?? 0 }))
        .sort(
          (left, right) =>
            right.entryCount - left.entryCount ||
            left.name.localeCompare(right.name),
        );
    },

    /** Returns the existing tag when the name is taken. */
    createTag: input =>
      commitTag(records => {
        const name = parseTagName(input);
        const tags = filterVisibleTags(records);
        const existingTag = findByName(tags, name);
        if (existingTag) {
          return { result: toTag(existingTag) };
        }
        const tag = { id: createUuid(), name, color: pickLeastUsedColor(tags) };
        return { changedTag: { ...tag, mergedIntoId: null }, result: tag };
      }),

    updateTag: (id, update) =>
      commitTag(records => {
        const tag = getVisibleTag(records, id);
        const name = parseTagName(update.name ?? tag.name);
        const color = update.color ?? tag.color;
        const otherTag = findByName(
          filterVisibleTags(records).filter(other => other !== tag),
          name,
        );
        if (otherTag) {
          throw new AppError(
            'tagNameTaken',
            `Tag ${otherTag.id} has the name`,
            {
              details: { tagId: otherTag.id, name: otherTag.name },
            },
          );
        }
        const isChanged = name !== tag.name || color !== tag.color;
        return {
          changedTag: isChanged ? { ...tag, name, color } : null,
          result: { id, name, color },
        };
      }),

    mergeTags: (sourceId, targetId) =>
      commitTag(records => {
        const source = getVisibleTag(records, sourceId);
        const target = getVisibleTag(records, targetId);
        return {
          changedTag:
            source === target ? null : { ...source, mergedIntoId: target.id },
          result: { undo: () => restoreTag(sourceId) },
        };
      }),

    deleteTag: id =>
      commitTag((records, nowMs) => ({
        changedTag: { ...getVisibleTag(records, id), deletedAt: nowMs },
        result: { undo: () => restoreTag(id) },
      })),

    /** Undo removes the tags only from the entries that lacked them. */
    addTags: (selection, tagIds) =>
      writer.commit(async nowMs => {
        const records = await listTagRecords(database);
        const selectedIds = await writer.resolveSelection(selection);
        const tagsByEntry = await listTagsByEntry(database, selectedIds);
        const additions = tagIds.map(tagId => ({
          tagId: getVisibleTag(records, tagId).id,
          entryIds: selectedIds.filter(
            id => !tagsByEntry[id]?.some(tag => tag.id === tagId),
          ),
        }));
        const plan = planEntryTagChange(additions, buildTagAddition, nowMs);
        const undo = () =>
          writer.commit(undoMs =>
            planEntryTagChange(additions, buildTagRemoval, undoMs),
          );
        return { ...plan, result: { entryCount: plan.entryIds.length, undo } };
      }),
  };
}
