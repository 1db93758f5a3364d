import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { tempFolder } from './support/phone/device';

const root = join(__dirname, '..');
let project;

const read = (path) => readFileSync(join(project, path), 'utf8');
const allMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const iosFile = (suffix) => {
  const folder = 'ios/BeatbuddyPatterns';
  return read(
    join(
      folder,
      readdirSync(join(project, folder)).find((name) => name.endsWith(suffix)),
    ),
  );
};

beforeAll(() => {
  project = tempFolder();
  for (const name of ['app.json', 'package.json', 'plugins', 'assets']) {
    cpSync(join(root, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(root, 'node_modules'), join(project, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 180_000);

describe('Android', () => {
  test('asks only for the network, with what the linked libraries merge in', () => {
    const linking = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/autolinking'), 'search', '--platform', 'android', '--json'],
      { cwd: root },
    );
    const packages = [
      ...Object.keys(JSON.parse(linking.toString())),
      ...Object.keys(JSON.parse(read('package.json')).dependencies),
    ];
    const manifests = packages
      .map((name) => join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(join(project, path)))
      .map(read);
    const tags = allMatches([manifest(), ...manifests].join(), /<uses-permission([^>]*)>/g);
    const nameOf = (tag) => tag.match(/android:name="(?:android\.permission\.)?(.*?)"/)[1];
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
    const asked = new Set(tags.map(nameOf).filter((name) => !removed.includes(name)));
    expect([...asked].sort()).toEqual(['ACCESS_NETWORK_STATE', 'INTERNET']);
  });

  test('has no service and no hosted updates', () => {
    expect(manifest()).not.toContain('<service');
    expect(manifest()).toContain('expo.modules.updates.ENABLED" android:value="false"');
  });

  test('backs up the backup folder alone, and so not the key', () => {
    expect(manifest()).toContain('android:allowBackup="true"');
    const includesIn = (attribute) => {
      const [name] = allMatches(manifest(), new RegExp(`android:${attribute}="@xml/(\\w+)"`, 'g'));
      return allMatches(read(`android/app/src/main/res/xml/${name}.xml`), /<include (.*?) ?\/>/g);
    };
    const folder = 'domain="file" path="backup/"';
    expect(includesIn('fullBackupContent')).toEqual([folder]);
    expect(includesIn('dataExtractionRules')).toEqual([folder, folder]);
  });

  test('gives AsyncStorage 64 MB, under the name that its build reads', () => {
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
    expect(read('node_modules/@react-native-async-storage/async-storage/android/config.gradle')).toContain(
      "'AsyncStorage_db_size_in_MB'",
    );
  });
});

describe('iOS', () => {
  test('has no background mode, and no permission text but the one that release builds strip', () => {
    const keys = allMatches(iosFile('Info.plist'), /<key>(.*?)<\/key>/g);
    expect(keys.filter((key) => /UsageDescription|UIBackgroundModes/.test(key))).toEqual([
      'NSLocalNetworkUsageDescription',
    ]);
    expect(iosFile('Info.plist')).toContain('<string>Expo Dev Launcher uses the local network');
    expect(read('ios/BeatbuddyPatterns.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });

  test('has a scene manifest, without which a build by Xcode 27 crashes at launch', () => {
    const [delegate] = allMatches(
      iosFile('Info.plist'),
      /UIApplicationSceneManifest[\s\S]*UISceneDelegateClassName<\/key>\s*<string>(.*?)</g,
    );
    expect(delegate).toMatch(/SceneDelegate$/);
  });

  test('is entitled to its own iCloud documents, and nothing else', () => {
    const entitlements = iosFile('.entitlements');
    expect(
      allMatches(entitlements, /<key>(.*?)<\/key>/g).filter((key) => !/icloud|ubiquity/.test(key)),
    ).toEqual([]);
    expect(entitlements).toContain('<string>CloudDocuments</string>');
    expect(entitlements).toMatch(
      /ubiquity-container-identifiers<\/key>\s*<array>\s*<string>iCloud\.app\.beatbuddypatterns</,
    );
  });
});
