/**
 * Builds both release bundles as Xcode and Gradle do, and fails if either holds code from dev/.
 * `--entry=FILE` checks another entry point.
 */
const {execFileSync} = require('node:child_process');
const {mkdirSync, readFileSync, statSync} = require('node:fs');
const path = require('node:path');
const {parseArgs} = require('node:util');

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'build/bundles';
const HERMES_DIRECTORIES = {darwin: 'osx-bin', linux: 'linux64-bin'};
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform, entryFile) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  runCommand('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}`,
  ]);
  return bundlePath;
}

function compileBundle(bundlePath) {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  const flags = ['-emit-binary', '-O', '-w', '-out', bytecodePath];
  runCommand(HERMES_COMPILER, [...flags, bundlePath]);
  return bytecodePath;
}

function checkSources(bundlePath) {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sources.map(source => path.relative('.', source));
  if (!sourcePaths.includes('src/App.js')) {
    throw new Error(`${bundlePath}.map does not list src/App.js`);
  }
  const devPaths = sourcePaths.filter(source => source.startsWith('dev/'));
  if (devPaths.length > 0) {
    throw new Error(`${bundlePath} contains ${devPaths.join(', ')}`);
  }
}

const {values: options} = parseArgs({
  options: {entry: {type: 'string', default: 'index.js'}},
});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform, options.entry);
  checkSources(bundlePath);
  const {size} = statSync(compileBundle(bundlePath));
  console.log(`${platform}: ${(size / 1e6).toFixed(1)} MB of Hermes bytecode`);
}
