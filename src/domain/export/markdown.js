import { escapeText } from 'entities';
import { NodeHtmlMarkdown } from 'node-html-markdown';
import { removeUnansweredPrompts } from '../journal/sections';

const isLineBreak = node => !node || node.tagName === 'BR';

/** Markdown ignores emphasis delimiters that touch a word or other emphasis. */
function canUseDelimiters(node) {
  const siblings = node.parentNode.childNodes;
  const index = siblings.indexOf(node);
  const [previous, next] = [siblings[index - 1], siblings[index + 1]];
  return (
    (isLineBreak(previous) ||
      (!previous.tagName && / $/.test(previous.text))) &&
    (isLineBreak(next) || (!next.tagName && /^[ .,;:!?]/.test(next.text)))
  );
}

function translateEmphasis({ node, base }) {
  if (node.text.trim() === '') {
    return { postprocess: undefined };
  }
  const name = node.tagName.toLowerCase();
  return canUseDelimiters(node)
    ? base
    : { prefix: `<${name}>`, postfix: `</${name}>`, postprocess: undefined };
}

// The library's default escapes leave `<`, `&`, `#` and `1)` active.
const converter = new NodeHtmlMarkdown(
  {
    bulletMarker: '-',
    maxConsecutiveNewlines: 2,
    globalEscape: [/[\\`*_~[\]<>#|$]|&(?! )/g, '\\$&'],
    lineStartEscape: [/^( ?)(?:([-+=])|(\d+)([.)])(?= |$))/, '$1$3\\$2$4'],
  },
  {
    'b,i': translateEmphasis,
    // Without a blank line, text after a list would join its last item.
    'ol,ul': ({ indentLevel }) => ({
      surroundingNewlines: indentLevel ? 1 : 2,
    }),
  },
);

/** JSON values are YAML, and their quotes keep a title such as `no` a string. */
function buildFrontMatter(entry) {
  const fields = {
    id: entry.id,
    title: entry.title,
    date: entry.createdAt,
    mood: entry.mood,
    tags: entry.tags.map(tag => tag.name),
    favorite: entry.favorite,
    note: entry.note,
    collections: entry.collectionNames,
    template: entry.templateId,
  };
  const lines = Object.entries(fields).map(
    ([name, value]) => `${name}: ${JSON.stringify(value)}`,
  );
  return ['---', ...lines, '---'].join('\n');
}

/** `photoLinks` are paths relative to the entry's file. */
export function buildMarkdownEntry(entry, photoLinks) {
  const blocks = [
    buildFrontMatter(entry),
    entry.title && converter.translate(`<h1>${escapeText(entry.title)}</h1>`),
    converter.translate(removeUnansweredPrompts(entry.body)).trim(),
    ...photoLinks.map(link => `![](${link})`),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
