// Builds the Android and iOS release bundles into build/, compiles them with
// Hermes, and checks their content and size.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', path.sep);
const ENTRY_PATH = path.join(ROOT_DIRECTORY, 'index.js');
const MAX_BYTECODE_BYTES = 9_000_000;
const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const getPackageDirectory = name =>
  path.dirname(require.resolve(`${name}/package.json`));

const runCommand = (command, options) =>
  execFileSync(command, options, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });

function buildBundle(platform, bundlePath) {
  runCommand(process.execPath, [
    path.join(getPackageDirectory('react-native'), 'cli.js'),
    ...['bundle', '--platform', platform, '--entry-file', ENTRY_PATH],
    // As in the native builds, Hermes optimises and Metro does not minify.
    ...['--dev', 'false', '--minify', 'false'],
    ...[
      '--bundle-output',
      bundlePath,
      '--sourcemap-output',
      `${bundlePath}.map`,
    ],
    ...['--assets-dest', path.dirname(bundlePath)],
  ]);
}

function assertNoDevModules(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes(ENTRY_PATH)) {
    throw new Error(`${bundlePath}.map does not list ${ENTRY_PATH}`);
  }
  const devPaths = sources.filter(source => source.startsWith(DEV_DIRECTORY));
  if (devPaths.length > 0) {
    throw new Error(`${bundlePath} contains ${devPaths.join(', ')}`);
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  const compilerPath = path.join(
    getPackageDirectory('hermes-compiler'),
    'hermesc',
    HERMES_COMPILERS[process.platform],
  );
  runCommand(compilerPath, [
    // -output-source-map moves debug information out of the bytecode.
    ...['-emit-binary', '-O', '-w', '-output-source-map'],
    ...['-out', bytecodePath, bundlePath],
  ]);
}

function assertBytecodeSize(bytecodePath) {
  const { size } = fs.statSync(bytecodePath);
  console.log(`${path.relative(ROOT_DIRECTORY, bytecodePath)}: ${size} bytes`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
}

// Sequential, because each Metro start empties NativeWind's shared style files.
for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  buildBundle(platform, bundlePath);
  assertNoDevModules(bundlePath);
  compileBytecode(bundlePath, bytecodePath);
  assertBytecodeSize(bytecodePath);
}
