import { readFileSync } from 'node:fs';
import { join } from 'node:path';

// Neither project is compiled in CI, so these read what a build would trip over.
const read = path => readFileSync(join(__dirname, '../..', path), 'utf8');

describe('Android', () => {
  const commentsAndStrings = /\/\*[^]*?\*\/|\/\/.*|"[^"\n]*"|'[^'\n]*'/g;

  test.each(['settings.gradle', 'build.gradle', 'app/build.gradle'])(
    '%s has no half of a comment or block',
    file => {
      const code = read(`android/${file}`).replace(commentsAndStrings, '');
      expect(code).not.toMatch(/\/\*|\*\//);
      expect(code.split('{').length).toBe(code.split('}').length);
    },
  );

  test('a release has no backups, no cleartext and no debug key', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:usesCleartextTraffic="false"');
    expect(
      read('android/app/build.gradle').match(/signingConfigs\.\w+/g),
    ).toEqual(['signingConfigs.release']);
  });
});

test('iOS starts from a scene, as a build with the iOS 27 SDK must', () => {
  const [, delegate] = read('ios/OutletLink/Info.plist').match(
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/,
  );
  const swift = read('ios/OutletLink/AppDelegate.swift');
  expect(swift).toContain(`class ${delegate}: ExpoAppSceneDelegate`);
  // Expo's scene delegate stops the app without this, and starts React Native itself.
  expect(swift).toMatch(/class AppDelegate:.*ExpoReactNativeFactoryProvider/);
  expect(swift).not.toContain('startReactNative');
});
