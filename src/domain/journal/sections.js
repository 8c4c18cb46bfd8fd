import {
  getBodyText,
  parseBody,
  PROMPT_TAG,
  sanitizeBody,
  serializeBody,
} from './body';

function serializePrompt(prompt) {
  return serializeBody([
    { type: 'open', name: PROMPT_TAG },
    { type: 'text', text: prompt },
    { type: 'close', name: PROMPT_TAG },
  ]);
}

/**
 * Joins `[{ prompt, html }]` into one body. The prompt's text is stored, so an
 * entry stays readable whatever happens to its template.
 */
export function joinSections(sections) {
  return sections
    .map(
      ({ prompt, html }) =>
        (prompt ? serializePrompt(prompt) : '') + sanitizeBody(html ?? ''),
    )
    .join('');
}

/** The inverse of `joinSections`. Text before any prompt has `prompt: null`. */
export function splitSections(body) {
  const sections = [{ prompt: null, tokens: [] }];
  for (const token of parseBody(body)) {
    if (token.name === PROMPT_TAG) {
      if (token.type === 'open') {
        sections.push({ prompt: '', tokens: [] });
      }
    } else if (token.isPrompt) {
      sections.at(-1).prompt += token.text;
    } else {
      sections.at(-1).tokens.push(token);
    }
  }
  const startsWithPrompt =
    sections.length > 1 && sections[0].tokens.length === 0;
  return sections
    .slice(startsWithPrompt ? 1 : 0)
    .map(({ prompt, tokens }) => ({ prompt, html: serializeBody(tokens) }));
}

export function removeUnansweredPrompts(body) {
  return joinSections(
    splitSections(body).filter(({ html }) => getBodyText(html) !== ''),
  );
}
