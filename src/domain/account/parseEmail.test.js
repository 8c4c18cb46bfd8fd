import fc from 'fast-check';
import { parseEmail } from './parseEmail';

test('ignores case and surrounding spaces in any address', () => {
  fc.assert(
    fc.property(fc.emailAddress(), email => {
      expect(parseEmail(` ${email.toUpperCase()}\n`)).toBe(email);
    }),
    { seed: 7 },
  );
});

test.each([
  '',
  'maya',
  'maya@example',
  'maya@example..com',
  'maya lee@example.com',
  'maya@@example.com',
  `${'a'.repeat(250)}@example.com`,
])('rejects %j', text => {
  expect(() => parseEmail(text)).toThrow(
    expect.objectContaining({ code: 'invalid_email' }),
  );
});
