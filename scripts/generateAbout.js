// Writes the version and the licenses that the About screens show.
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { dependencies, version } = require('../package.json');

const fromRoot = (...segments) => path.join(__dirname, '..', ...segments);

/** Joins hard-wrapped lines, so that paragraphs wrap to a phone's width. */
function readLicenseText(filePath) {
  return readFileSync(filePath, 'utf8')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

function describePackage(name) {
  const directory = fromRoot('node_modules', name);
  const { license } = JSON.parse(
    readFileSync(path.join(directory, 'package.json')),
  );
  const fileName = readdirSync(directory).find(file =>
    /^licen[cs]e/i.test(file),
  );
  const text = fileName && readLicenseText(path.join(directory, fileName));
  return { name, license, text };
}

const font = {
  name: 'Reddit Sans',
  license: 'OFL-1.1',
  text: readLicenseText(fromRoot('assets/fonts/OFL.txt')),
};
const libraries = [font, ...Object.keys(dependencies).map(describePackage)];

writeFileSync(
  fromRoot('src/constants/about.json'),
  `${JSON.stringify({ version, libraries }, null, 2)}\n`,
);
