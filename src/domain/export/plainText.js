import { INLINE_TAGS, parseBody } from '../journal/body';
import { removeUnansweredPrompts } from '../journal/sections';

const ENTRY_SEPARATOR = '─'.repeat(32);

/** One line for each block of `html`, with list markers and quote marks. */
function convertBody(html) {
  const lines = [];
  const lists = [];
  let line = '';
  let marker = '';
  let quoteDepth = 0;

  function endLine() {
    if (line.trim() !== '') {
      lines.push('> '.repeat(quoteDepth) + marker + line.trim());
      marker = ' '.repeat(marker.length);
    }
    line = '';
  }

  function openBlock(name) {
    if (name === 'ul' || name === 'ol') {
      lists.push({ name, itemCount: 0 });
    } else if (name === 'li' && lists.length > 0) {
      const list = lists.at(-1);
      list.itemCount += 1;
      const bullet = list.name === 'ol' ? `${list.itemCount}.` : '•';
      marker = `${'  '.repeat(lists.length - 1)}${bullet} `;
    } else if (name === 'blockquote') {
      quoteDepth += 1;
    }
  }

  function closeBlock(name) {
    if (name === 'ul' || name === 'ol') {
      lists.pop();
      marker = '';
    } else if (name === 'blockquote') {
      quoteDepth -= 1;
    }
    if (name !== 'br' && lists.length === 0 && lines.at(-1)) {
      lines.push('');
    }
  }

  for (const { type, name, text } of parseBody(html)) {
    if (type === 'text') {
      line += text;
    } else if (!INLINE_TAGS.has(name)) {
      endLine();
      (type === 'open' ? openBlock : closeBlock)(name);
    }
  }
  endLine();
  return lines.join('\n').trimEnd();
}

/** `headerLines` are the localized title, date and details above the body. */
export function buildTextEntry({ body }, headerLines) {
  const blocks = [
    ENTRY_SEPARATOR,
    headerLines.join('\n'),
    convertBody(removeUnansweredPrompts(body)),
  ];
  return `\n${blocks.filter(Boolean).join('\n\n')}\n`;
}
