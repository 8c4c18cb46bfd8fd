import { dependencies, version } from '../../package.json';
import about from './about.json';

// `npm run generate` rewrites about.json.

test('holds the package version', () => {
  expect(about.version).toBe(version);
});

test('lists the font and every dependency', () => {
  expect(about.libraries.map(({ name }) => name)).toEqual([
    'Reddit Sans',
    ...Object.keys(dependencies),
  ]);
});
