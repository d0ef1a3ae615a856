// Builds the iOS and Android bytecode, and fails if it contains development or server code.
// Arguments are passed on to `expo export`.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist/native';
const TEMPORARY_DIRECTORY = path.resolve('node_modules/.cache/kilopost-bundle');
const ENTRY_PATH = '/index.ts';
const FORBIDDEN_PATH_PATTERN = /^\/(bench|dev|e2e|server|test)\/|^\/src\/.*\/tests\//;

function exportBundles() {
  mkdirSync(TEMPORARY_DIRECTORY, { recursive: true });
  const platformOptions = PLATFORMS.flatMap(platform => ['--platform', platform]);
  const options = [...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync('expo', ['export', ...options, ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // These bundles are never installed. Metro caches inlined settings under TMPDIR, so a
      // separate directory keeps this address out of later release builds.
      EXPO_PUBLIC_API_URL: 'https://api.invalid',
      TMPDIR: TEMPORARY_DIRECTORY,
    },
  });
}

function checkSources(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourcePaths = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.map'))
    .flatMap(fileName => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources);
  if (!sourcePaths.includes(ENTRY_PATH)) {
    throw new Error(`the source maps in ${directory} do not list ${ENTRY_PATH}`);
  }

  const forbiddenPaths = sourcePaths.filter(sourcePath => FORBIDDEN_PATH_PATTERN.test(sourcePath));
  if (forbiddenPaths.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenPaths.join(', ')}`);
  }
  console.log(`${platform}: ${sourcePaths.length} modules, no development or server code`);
}

exportBundles();
PLATFORMS.forEach(checkSources);
