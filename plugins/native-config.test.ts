import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PALETTES } from '@/ui/theme/colors';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const projectDirectories = [];

function runBinary(name, args, cwd) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  return execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', name), args, {
    cwd,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Runs expo prebuild on a copy of the project. Returns a function that reads a generated file. */
function generateNativeProjects(androidOverrides = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'psyabacus-prebuild-'));
  projectDirectories.push(directory);
  for (const name of ['package.json', 'assets', 'plugins']) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));

  const { expo } = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'app.json'), 'utf8'));
  writeFileSync(
    path.join(directory, 'app.json'),
    JSON.stringify({ expo: { ...expo, android: { ...expo.android, ...androidOverrides } } }),
  );
  runBinary('expo', ['prebuild', '--no-install'], directory);
  return (filePath) => readFileSync(path.join(directory, filePath), 'utf8');
}

/** The manifests that Gradle merges from React Native and every autolinked library, other than debug-only ones. */
function readDependencyManifests() {
  const queryAutolinking = (command) =>
    JSON.parse(
      runBinary('expo-modules-autolinking', [command, '--platform', 'android', '--json'], ROOT_DIRECTORY),
    );
  const sourceDirectories = [
    path.join(ROOT_DIRECTORY, 'node_modules/react-native/ReactAndroid'),
    ...queryAutolinking('resolve').modules.flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => sourceDir),
    ),
    ...Object.values(queryAutolinking('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  return sourceDirectories.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((filePath) => /AndroidManifest.*\.xml$/.test(filePath) && !/debug|test/i.test(filePath))
      .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8')),
  );
}

/** Applies the manifest merger's rule: a permission remains unless a manifest has tools:node="remove" for it. */
function listMergedPermissions(manifests) {
  const tags = manifests.flatMap((manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? []);
  const getName = (tag) => tag.match(/android:name="(.+?)"/)[1];
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name));
}

function listBuildPermissions(readProjectFile, buildType) {
  const appManifests = ['main', buildType].map((sourceSet) =>
    readProjectFile(`android/app/src/${sourceSet}/AndroidManifest.xml`),
  );
  return listMergedPermissions([...appManifests, ...dependencyManifests]);
}

const removeWhitespace = (text) => text.replace(/\s/g, '');

let readFile;
let dependencyManifests;

beforeAll(() => {
  readFile = generateNativeProjects();
  dependencyManifests = readDependencyManifests();
});

afterAll(() => projectDirectories.forEach((directory) => rmSync(directory, { recursive: true })));

describe('Android', () => {
  it('requests no permission in a release build', () => {
    expect(listBuildPermissions(readFile, 'release')).toEqual([]);
  });

  it('keeps INTERNET in a debug build', () => {
    expect(listBuildPermissions(readFile, 'debug')).toContain('android.permission.INTERNET');
  });

  it('detects a permission that a library declares', () => {
    expect(listMergedPermissions(dependencyManifests)).toContain('android.permission.VIBRATE');
  });

  it('detects a permission that is added to the app', () => {
    const readModifiedFile = generateNativeProjects({ permissions: ['android.permission.CAMERA'] });
    expect(listBuildPermissions(readModifiedFile, 'release')).toEqual(['android.permission.CAMERA']);
  });

  it.each([
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    'android:name="expo.modules.updates.ENABLED" android:value="false"',
    'android:screenOrientation="portrait"',
  ])('declares %s', (attribute) => {
    expect(readFile('android/app/src/main/AndroidManifest.xml')).toContain(attribute);
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes the database from %s', (section) => {
    const [sectionXml] = readFile('android/app/src/main/res/xml/data_extraction_rules.xml').match(
      new RegExp(`<${section}>[^]*</${section}>`),
    );
    expect(sectionXml).toContain('<exclude domain="database" path="."/>');
  });

  it('has a monochrome icon', () => {
    expect(readFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  });

  it.each([
    ['values', 'light'],
    ['values-night', 'dark'],
  ])('in %s, gives the splash screen the %s page colour', (directory, themeName) => {
    expect(readFile(`android/app/src/main/res/${directory}/colors.xml`)).toContain(
      `"splashscreen_background">${PALETTES[themeName].background}`,
    );
  });
});

describe('iOS', () => {
  it.each([
    ['Info.plist', 'RCTAsyncStorageExcludeFromBackup', '<true/>'],
    ['PrivacyInfo.xcprivacy', 'NSPrivacyTracking', '<false/>'],
    ['PrivacyInfo.xcprivacy', 'NSPrivacyTrackingDomains', '<array/>'],
    ['PrivacyInfo.xcprivacy', 'NSPrivacyCollectedDataTypes', '<array/>'],
    ['Supporting/Expo.plist', 'EXUpdatesEnabled', '<false/>'],
  ])('in %s, sets %s to %s', (fileName, key, value) => {
    expect(removeWhitespace(readFile(`ios/PsyAbacus/${fileName}`))).toContain(`<key>${key}</key>${value}`);
  });

  it('declares no permission prompt', () => {
    expect(readFile('ios/PsyAbacus/Info.plist')).not.toContain('UsageDescription');
  });
});
