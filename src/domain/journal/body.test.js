import fc from 'fast-check';
import { getBodyText, sanitizeBody } from './body';

test.each([
  [
    'keeps the allowlist',
    '<h2>A</h2><ul><li><b>b</b><br><i>c</i></li></ul>',
    '<h2>A</h2><ul><li><b>b</b><br><i>c</i></li></ul>',
  ],
  ['removes the native editor’s wrapper', '<html><p>a</p></html>', '<p>a</p>'],
  ['removes attributes', '<p onclick="x()" style="a:b">a</p>', '<p>a</p>'],
  [
    'removes scripts with their content',
    '<p>a<script>x()</script></p>',
    '<p>a</p>',
  ],
  [
    'keeps the text of a link',
    '<p><a href="x">a</a><img src="y"></p>',
    '<p>a</p>',
  ],
  [
    'maps synonyms',
    '<h1><strong>a</strong><em>b</em></h1>',
    '<h2><b>a</b><i>b</i></h2>',
  ],
  ['separates pasted blocks', '<div>a</div><div>b</div>', 'a<br>b'],
  ['separates pasted asides', 'a<aside>b</aside>c', 'a<br>b<br>c'],
  ['closes open tags', '<p><b>a', '<p><b>a</b></p>'],
  [
    'keeps typed markup as text',
    '<p>1 &lt; 2 &amp; &lt;b&gt;</p>',
    '<p>1 &lt; 2 &amp; &lt;b&gt;</p>',
  ],
  ['removes NUL and lone surrogates', '<p>a\0\ud800🌊</p>', '<p>a🌊</p>'],
])('sanitizeBody %s', (_, html, expectedHtml) => {
  expect(sanitizeBody(html)).toBe(expectedHtml);
});

test('keeps the text of markup nested thousands deep', () => {
  const body = sanitizeBody(`${'<blockquote>'.repeat(5000)}deep`);

  expect(body.match(/<blockquote>/g)).toHaveLength(16);
  expect(getBodyText(body)).toBe('deep');
});

test('getBodyText joins inline tags, separates blocks and skips prompts', () => {
  const html =
    '<h3 data-prompt="">Why?</h3><p>caf&eacute; <b>sea</b>side</p><p>walk</p>';

  expect(getBodyText(html)).toBe('café seaside\nwalk');
});

test('any markup is reduced to allowed tags and keeps its words', () => {
  const fragment = fc.constantFrom(
    ...'<p> </p> <b> </b> <ul> <li> </ul> <div> </div> <br> <h3> <svg> <img/> &lt; & word'.split(
      ' ',
    ),
  );
  const countWords = html => html.match(/word/g)?.length ?? 0;

  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 30 }), fragments => {
      const html = fragments.join('');
      const body = sanitizeBody(html);

      expect(body.replace(/<\/?(p|b|br|ul|li|h2)>/g, '')).not.toMatch(/[<>]/);
      expect(countWords(body)).toBe(countWords(html));
    }),
    { seed: 1 },
  );
});
