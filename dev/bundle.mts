import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {join, relative, resolve} from 'node:path';

// Builds the iOS and Android release bundles and compiles them to Hermes bytecode, with no platform SDK.

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
/** Of our own files, a release may hold only these. */
const RELEASE_SOURCE = /^(index\.js$|app\.json$|package\.json$|src\/|backend\/src\/domain\/)/;

function createBundle(platform: string, bundlePath: string): void {
  const options = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
  ];
  const outputs = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', ...options, ...outputs],
    {stdio: 'inherit'},
  );
}

function checkSources(bundlePath: string): void {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {sources: string[]};
  const unexpectedPaths = sources
    .filter(source => source !== '__prelude__')
    .map(source => relative('.', resolve(source)).replaceAll('\\', '/'))
    .filter(
      path =>
        !path.startsWith('node_modules/') &&
        (!RELEASE_SOURCE.test(path) || path.includes('.test.')),
    );
  if (unexpectedPaths.length > 0) {
    throw new Error(
      `${bundlePath} contains files that must not ship: ${unexpectedPaths.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const compilerPath = join(
    'node_modules/hermes-compiler/hermesc',
    COMPILER_PATHS[process.platform] ?? '',
  );
  execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of PLATFORMS) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  createBundle(platform, bundlePath);
  checkSources(bundlePath);
  compileBytecode(bundlePath, bytecodePath);
  console.log(
    `${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
}
