// Checks what can be checked of the native builds without Xcode or the Android SDK.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const FONT_DIRECTORY = 'assets/fonts';
const ANDROID_FONT_DIRECTORY = 'android/app/src/main/res/font';
const VERSION_PATTERNS_BY_PATH = {
  'android/app/build.gradle': /versionName "(.+)"/g,
  'ios/Kilopost.xcodeproj/project.pbxproj': /MARKETING_VERSION = (.+);/g,
};

/** Returns the standard output. The error of a failed command includes it. */
function runCommand(command, ...commandArguments) {
  return execFileSync(command, commandArguments, { encoding: 'utf8' });
}

function listLinkedModules(platform) {
  const { dependencies } = JSON.parse(
    runCommand('expo-modules-autolinking', 'react-native-config', '--json', '--platform', platform),
  );
  return Object.values(dependencies).map(({ name, platforms }) => ({
    name,
    ...platforms[platform],
  }));
}

/** Autolinking derives the import from the Gradle namespace, which may not be the class's package. */
function checkAndroidImport({ name, sourceDir, packageImportPath }) {
  const classPath = packageImportPath.replace(/^import |;$/g, '').replaceAll('.', path.sep);
  const hasClass = readdirSync(sourceDir, { recursive: true }).some(filePath =>
    filePath.replace(/\.(kt|java)$/, '').endsWith(classPath),
  );
  if (!hasClass) throw new Error(`${name} has no source file for "${packageImportPath}"`);
}

/** Compares Expo's autolinking, which the builds use, with what React Native's CLI discovers. */
function checkAutolinking() {
  runCommand('expo-modules-autolinking', 'verify');
  const expectedNames = Object.keys(JSON.parse(runCommand('react-native', 'config')).dependencies);

  for (const platform of ['ios', 'android']) {
    const modules = listLinkedModules(platform);
    const missingNames = expectedNames.filter(
      name => !modules.some(module => module.name === name),
    );
    if (missingNames.length > 0) {
      throw new Error(`not linked on ${platform}: ${missingNames.join(', ')}`);
    }
    if (platform === 'android') modules.forEach(checkAndroidImport);
    console.log(`${platform}: ${modules.length} React Native libraries link`);
  }
}

function checkCodegen() {
  runCommand('node', CODEGEN_SCRIPT, '-p', '.', '-t', 'all', '-o', 'dist/codegen');
  console.log('Codegen passes');
}

function listFontPaths(directory) {
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => path.join(directory, fileName));
}

/** Android's font families need copies with lower-case names. */
function checkAndroidFonts() {
  const fonts = listFontPaths(FONT_DIRECTORY).map(fontPath => readFileSync(fontPath));
  for (const copyPath of listFontPaths(ANDROID_FONT_DIRECTORY)) {
    const copy = readFileSync(copyPath);
    if (!fonts.some(font => font.equals(copy))) {
      throw new Error(`${copyPath} differs from every font in ${FONT_DIRECTORY}`);
    }
  }
  console.log(`Android's fonts match ${FONT_DIRECTORY}`);
}

function checkVersions() {
  const { version: expectedVersion } = JSON.parse(readFileSync('package.json', 'utf8'));
  for (const [filePath, pattern] of Object.entries(VERSION_PATTERNS_BY_PATH)) {
    const matches = [...readFileSync(filePath, 'utf8').matchAll(pattern)];
    if (matches.length === 0) throw new Error(`${filePath} has no line that matches ${pattern}`);
    for (const [, version] of matches) {
      if (version !== expectedVersion) {
        throw new Error(`${filePath} has version ${version}, expected ${expectedVersion}`);
      }
    }
  }
  console.log(`Both projects have version ${expectedVersion}`);
}

checkVersions();
checkAutolinking();
checkCodegen();
checkAndroidFonts();
