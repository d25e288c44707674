/** Builds each platform's release bundle, compiles it with hermesc, and checks its sources. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, relative, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'build', 'bundles');
const DEVELOPMENT_SOURCE = /^(dev|test|bench|scripts|node_modules[\\/]react-native-web)[\\/]/;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getPackageDirectory(packageName) {
  return dirname(require.resolve(`${packageName}/package.json`));
}

function runCommand(command, parameters) {
  execFileSync(command, parameters, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

function buildBundle(platform, bundlePath) {
  runCommand(process.execPath, [
    join(getPackageDirectory('react-native'), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function checkSources(sourceMapPath) {
  const sources = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources.map(source =>
    relative(PROJECT_DIRECTORY, resolve(PROJECT_DIRECTORY, source)),
  );
  if (!sources.includes('App.tsx')) {
    throw new Error(`${sourceMapPath} does not list App.tsx, so its paths cannot be checked.`);
  }
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development code: ${developmentSources.join(', ')}`);
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermescPath = HERMESC_PATHS[process.platform];
  const hermesc = join(getPackageDirectory('hermes-compiler'), 'hermesc', hermescPath);
  runCommand(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  checkSources(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);
  console.log(`${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of bytecode`);
}
