import { buildTextEntry } from './plainText';

const convertBody = body =>
  buildTextEntry({ body }, ['Title']).split('Title\n\n')[1].trimEnd();

test.each([
  ['<p>One</p><p>Two<br>Three</p>', 'One\n\nTwo\nThree'],
  ['<p><b>sea</b>side &amp; *sun* &lt;3</p>', 'seaside & *sun* <3'],
  ['<ul><li>a</li><li><p>b</p></li></ul><p>End</p>', '• a\n• b\n\nEnd'],
  ['<ol><li>a<br>b</li><li>c</li></ol>', '1. a\n   b\n2. c'],
  ['<blockquote><p>Said</p></blockquote><p>End</p>', '> Said\n\nEnd'],
  [
    '<h3 data-prompt="">Why?</h3><p>So.</p><h3 data-prompt="">How?</h3>',
    'Why?\n\nSo.',
  ],
])('converts %s', (body, expectedText) => {
  expect(convertBody(body)).toBe(expectedText);
});
