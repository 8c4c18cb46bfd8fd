import { escapeText } from 'entities';
import { Parser } from 'htmlparser2';
import { removeUnstorableCharacters } from '../text';

/** The only `h3` in a stored body is a template prompt. */
export const PROMPT_TAG = 'h3';
const PROMPT_ATTRIBUTE = 'data-prompt';
const MAX_DEPTH = 16;

// Input tag name → stored tag name. All attributes are dropped.
const ALLOWED_TAGS = new Map([
  ...['p', 'br', 'b', 'i', 'ul', 'ol', 'li', 'blockquote'].map(name => [
    name,
    name,
  ]),
  ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map(name => [name, 'h2']),
  ['strong', 'b'],
  ['em', 'i'],
]);
export const INLINE_TAGS = new Set(['b', 'i']);
// Any other tag is dropped and its text kept, except for these two kinds.
const HIDDEN_CONTENT_TAGS = new Set(['script', 'style', 'title', 'template']);
const LINE_BREAKING_TAGS = new Set(
  `address article aside caption codeblock dd details div dt figcaption figure
  footer header hr main nav option pre section summary td th`.split(/\s+/),
);

/**
 * Reduces `html` to the allowlist, as a flat list of balanced tokens:
 * `{ type: 'open' | 'close', name }` and `{ type: 'text', text, isPrompt }`.
 */
export function parseBody(html) {
  const tokens = [];
  const openNames = [];
  // For each open input tag: whether it added a name to `openNames`.
  const keptStates = [];
  let hiddenDepth = 0;
  let hasTextOnLine = false;
  let needsLineBreak = false;

  function addTag(type, name) {
    tokens.push({ type, name });
    if (!INLINE_TAGS.has(name)) {
      hasTextOnLine = false;
      needsLineBreak = false;
    }
  }

  function trackDroppedTag(inputName, depthChange) {
    hiddenDepth += HIDDEN_CONTENT_TAGS.has(inputName) ? depthChange : 0;
    const isBlock =
      LINE_BREAKING_TAGS.has(inputName) ||
      (ALLOWED_TAGS.has(inputName) &&
        !INLINE_TAGS.has(ALLOWED_TAGS.get(inputName)));
    needsLineBreak ||= isBlock && hasTextOnLine;
  }

  new Parser({
    onopentag(inputName, attributes) {
      const isPrompt =
        inputName === PROMPT_TAG && PROMPT_ATTRIBUTE in attributes;
      const name = isPrompt ? PROMPT_TAG : ALLOWED_TAGS.get(inputName);
      const isKept =
        name !== undefined && hiddenDepth === 0 && openNames.length < MAX_DEPTH;
      keptStates.push(isKept);
      if (isKept) {
        openNames.push(name);
        addTag('open', name);
      } else {
        trackDroppedTag(inputName, 1);
      }
    },
    onclosetag(inputName) {
      if (keptStates.pop()) {
        addTag('close', openNames.pop());
      } else {
        trackDroppedTag(inputName, -1);
      }
    },
    ontext(text) {
      if (hiddenDepth > 0) {
        return;
      }
      const isVisible = text.trim() !== '';
      if (needsLineBreak && isVisible) {
        addTag('open', 'br');
        addTag('close', 'br');
      }
      hasTextOnLine ||= isVisible;
      const isPrompt = openNames.includes(PROMPT_TAG);
      tokens.push({ type: 'text', text, isPrompt });
    },
  }).end(removeUnstorableCharacters(html));
  return tokens;
}

function serializeToken({ type, name, text }) {
  if (type === 'text') {
    return escapeText(text);
  }
  if (type === 'close') {
    return name === 'br' ? '' : `</${name}>`;
  }
  return name === PROMPT_TAG ? `<${name} ${PROMPT_ATTRIBUTE}="">` : `<${name}>`;
}

export function serializeBody(tokens) {
  return tokens.map(serializeToken).join('');
}

/** What a token adds to the writer's text: block tags separate words. */
export function getTokenText({ type, name, text, isPrompt }) {
  if (type === 'text') {
    return isPrompt ? '' : text;
  }
  return INLINE_TAGS.has(name) ? '' : '\n';
}

export function joinTokenText(tokens) {
  return tokens
    .map(getTokenText)
    .join('')
    .replace(/\n{2,}/g, '\n')
    .trim();
}

export function sanitizeBody(html) {
  return serializeBody(parseBody(html));
}

/** The writer's own words, one block a line, without template prompts. */
export function getBodyText(html) {
  return joinTokenText(parseBody(html));
}
