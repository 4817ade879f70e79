import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { ANDROID_WIDGETS, FORTUNE_LINK, IOS_WIDGET } from '../../app/src/widget/names';
import { APP, HOST, ROOT, runExpo, scratchFolder } from './expo';

const APP_ID = 'kr.dalmasil.app';
const [SCHEME] = FORTUNE_LINK.split(':');

// Prebuild rewrites package.json, so it gets a copy of the app.
const scratch = scratchFolder();
const project = path.join(scratch, 'app');
for (const name of ['app.config.ts', 'package.json', 'assets']) {
  cpSync(path.join(APP, name), path.join(project, name), { recursive: true });
}
for (const modules of ['node_modules', 'app/node_modules'].filter((name) =>
  existsSync(path.join(ROOT, name)),
)) {
  symlinkSync(path.join(ROOT, modules), path.join(scratch, modules), 'junction');
}
await runExpo('cli', ['prebuild', '--no-install'], project);

const read = (file: string) => readFileSync(path.resolve(project, file), 'utf8');

describe('iOS', () => {
  const plist = (file: string) =>
    createRequire(import.meta.url)('@expo/plist').default.parse(read(`ios/${file}`));
  const info = plist('Dalmasil/Info.plist');
  const xcode = read('ios/Dalmasil.xcodeproj/project.pbxproj').replaceAll('"', '');
  const group = { 'com.apple.security.application-groups': [`group.${APP_ID}`] };

  it('has its ids, build number and scheme', () => {
    expect(new Set(xcode.match(/(?<=PRODUCT_BUNDLE_IDENTIFIER = ).+(?=;)/g))).toEqual(
      new Set([APP_ID, `${APP_ID}.widget`]),
    );
    expect(info.CFBundleVersion).toBe('42');
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(SCHEME);
  });

  it('embeds the widget, in two sizes and in the same app group', () => {
    const swift = read(`ios/ExpoWidgetsTarget/${IOS_WIDGET}.swift`);
    expect(swift).toContain(`"${IOS_WIDGET}"`);
    expect(swift).toContain('[.systemSmall, .systemMedium]');
    expect(xcode).toContain(`${IOS_WIDGET}.swift in Sources`);
    expect(xcode).toMatch(/ExpoWidgetsTarget\.appex in Embed/);
    expect(read('ios/Podfile')).toMatch(/target .ExpoWidgetsTarget./);
    expect(plist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual(group);
    expect(info.ExpoWidgetsAppGroupIdentifier).toBe(`group.${APP_ID}`);
  });

  it('is entitled to its links and its group, and not to push', () => {
    expect(plist('Dalmasil/Dalmasil.entitlements')).toEqual({
      ...group,
      'com.apple.developer.associated-domains': [`applinks:${HOST}`],
    });
  });

  it('runs in the background only to refresh the widget', () => {
    expect(info).toMatchObject({
      UIBackgroundModes: ['processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
      NSSupportsLiveActivities: false,
    });
  });

  it('asks only for the camera and photos, in both languages', () => {
    const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    expect(asked.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
    for (const key of asked) {
      expect(read('ios/Dalmasil/Supporting/ko.lproj/InfoPlist.strings')).toMatch(new RegExp(`${key}.*관상`));
      expect(read('ios/Dalmasil/Supporting/en.lproj/InfoPlist.strings')).toMatch(new RegExp(`${key}.*face`));
    }
  });

  it('ships a privacy manifest', () => {
    const privacy = plist('Dalmasil/PrivacyInfo.xcprivacy');
    expect(xcode).toContain('PrivacyInfo.xcprivacy in Resources');
    expect(privacy.NSPrivacyTracking).toBe(false);
    expect(JSON.stringify(privacy.NSPrivacyCollectedDataTypes)).toContain('EmailAddress');
    expect(JSON.stringify(privacy.NSPrivacyAccessedAPITypes)).toContain('1C8F.1');
  });
});

describe('Android', () => {
  const main = 'android/app/src/main';
  const manifest = read(`${main}/AndroidManifest.xml`);

  function permissionsIn(xml: string) {
    return (xml.match(/<uses-permission[^>]*>/g) ?? []).map((tag) => ({
      name: tag.match(/android:name="(?:android\.permission\.)?(.+?)"/)![1],
      removed: tag.includes('tools:node="remove"'),
    }));
  }

  async function librariesManifests() {
    const linked = async (command: string) =>
      JSON.parse(await runExpo('autolinking', [command, '--platform', 'android', '--json'], APP));
    const [expo, reactNative] = await Promise.all([linked('resolve'), linked('react-native-config')]);
    const libraries: { sourceDir: string }[] = [
      ...expo.modules.flatMap((module: { projects?: object[] }) => module.projects ?? []),
      ...Object.values<{ platforms: { android: object } }>(reactNative.dependencies).map(
        ({ platforms }) => platforms.android,
      ),
    ];
    return libraries
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(read);
  }

  it('has its id, build number, scheme and verified links', () => {
    expect(read('android/app/build.gradle')).toContain(`applicationId '${APP_ID}'`);
    expect(read('android/app/build.gradle')).toContain('versionCode 42');
    expect(manifest).toContain(`android:scheme="${SCHEME}"`);
    expect(manifest).toContain('android:autoVerify="true"');
    expect(manifest).toContain(`android:host="${HOST}" android:pathPrefix="/join/"`);
  });

  it.each(Object.values(ANDROID_WIDGETS))('has the widget %s, updated every half hour', (name) => {
    const provider = `widgetprovider_${name.toLowerCase()}`;
    expect(manifest).toContain(`<receiver android:name=".widget.${name}"`);
    expect(manifest).toContain(`@xml/${provider}`);
    expect(read(`${main}/java/kr/dalmasil/app/widget/${name}.java`)).toContain('extends RNWidgetProvider');
    expect(read(`${main}/res/xml/${provider}.xml`)).toContain('updatePeriodMillis="1800000"');
  });

  it('names the app and the widget in both languages', () => {
    expect(read(`${main}/res/values/strings.xml`)).toContain('"widget_name">Daily fortune<');
    expect(read(`${main}/res/values-b+ko/strings.xml`)).toMatch(
      /app_name.*달마실[^]*widget_name.*오늘의 운세/,
    );
  });

  it("keeps only the permissions that it uses, once its libraries' manifests are merged in", async () => {
    const removed = permissionsIn(manifest)
      .filter((permission) => permission.removed)
      .map(({ name }) => name);
    const asked = [manifest, ...(await librariesManifests())].flatMap(permissionsIn).map(({ name }) => name);
    expect([...new Set(asked)].filter((name) => !removed.includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('asks for storage only up to Android 12, where the photo picker needs it', () => {
    for (const tag of manifest.match(/<[^>]*_EXTERNAL_STORAGE[^>]*>/g)!)
      expect(tag).toContain('maxSdkVersion="32"');
  });
});
