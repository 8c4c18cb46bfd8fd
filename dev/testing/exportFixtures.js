import { strFromU8, unzipSync } from 'fflate';
import { parse } from 'yaml';

/** An entry as `journal.listFullEntries` returns it. */
export const buildFullEntry = fields => ({
  id: 'entry-1',
  title: '',
  body: '',
  createdAt: '2026-03-01T07:30+08:00',
  mood: null,
  tags: [],
  photos: [],
  favorite: false,
  note: '',
  collectionNames: [],
  templateId: null,
  ...fields,
});

export function parseMarkdownEntry(text) {
  const [, frontMatter, content] = /^---\n(.*?)\n---\n(.*)$/s.exec(text);
  return { fields: parse(frontMatter), content: content.trim() };
}

/** Opens a Markdown zip. Paths are relative to its root directory. */
export function readMarkdownZip(bytes) {
  const bytesByPath = Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([path, fileBytes]) => [
      path.slice(path.indexOf('/') + 1),
      fileBytes,
    ]),
  );
  const entries = Object.keys(bytesByPath)
    .filter(path => path.endsWith('.md'))
    .sort()
    .map(name => {
      const { fields, content } = parseMarkdownEntry(
        strFromU8(bytesByPath[name]),
      );
      const links = [...content.matchAll(/^!\[\]\((.+)\)$/gm)];
      return { name, fields, content, photoLinks: links.map(link => link[1]) };
    });
  return { bytesByPath, entries };
}
