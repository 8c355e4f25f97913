import { execFile } from 'node:child_process';
import { cpSync, existsSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { mascots, pushWireNames, themes } from '@nudge/protocol';
import { beforeAll, describe, expect, test } from 'vitest';
import { APP, ROOT, sources } from './native/app.ts';

const require = createRequire(join(APP, 'package.json'));
const { AndroidConfig, IOSConfig } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

const APP_ID = 'app.urgentnudge.pager';
const MODULE_MANIFEST = join(APP, 'modules/ringing/android/src/main/AndroidManifest.xml');
const CRITICAL = 'com.apple.developer.usernotifications.critical-alerts';
const APP_GROUPS = 'com.apple.security.application-groups';

const folder = mkdtempSync(join(tmpdir(), 'nudge-prebuild-'));
const copy = join(folder, 'apps/mobile');
const read = (path: string) => readFileSync(join(copy, path), 'utf8');
const readPlist = (path: string) => plist.parse(read(path));

async function run(tool: string, args: string[], cwd: string, settings = {}) {
  const inherited = Object.entries(process.env).filter(([name]) => !name.startsWith('NUDGE_'));
  const env = { ...Object.fromEntries(inherited), EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', CI: '1', ...settings };
  const options = { cwd, env, maxBuffer: 1 << 26 };
  return (await promisify(execFile)(join(ROOT, 'node_modules/.bin', tool), args, options)).stdout;
}

// biome-ignore lint/suspicious/noExplicitAny: parsed XML
type Xml = any;
const names = (elements: Xml[] = []): string[] => elements.map(({ $ }) => $['android:name']);
const actions = (element: Xml) => (element['intent-filter'] ?? []).flatMap(({ action }: Xml) => names(action));
const manifestAt = async (path: string) => (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;

let app: Xml;
let ringing: Xml;

beforeAll(async () => {
  cpSync(APP, copy, { recursive: true, filter: (path) => !['dist', '.expo'].includes(basename(path)) });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  await run('expo', ['prebuild', '--clean', '--no-install'], copy);
  app = await manifestAt(join(copy, 'android/app/src/main/AndroidManifest.xml'));
  ringing = await manifestAt(MODULE_MANIFEST);
  return () => rmSync(folder, { recursive: true });
});

describe('Android', () => {
  test('asks only for the permissions that it uses', () => {
    const declared = [...app['uses-permission'], ...ringing['uses-permission']];
    const short = (elements: Xml[]) =>
      [...new Set(names(elements).map((name) => name.split('.').at(-1)))].sort().join(' ');
    expect(short(declared.filter(({ $ }) => $['tools:node'] !== 'remove'))).toBe(
      'ACCESS_COARSE_LOCATION ACCESS_FINE_LOCATION ACCESS_NOTIFICATION_POLICY CAMERA FOREGROUND_SERVICE ' +
        'FOREGROUND_SERVICE_LOCATION FOREGROUND_SERVICE_MEDIA_PLAYBACK INTERNET MODIFY_AUDIO_SETTINGS ' +
        'POST_NOTIFICATIONS READ_CONTACTS RECORD_AUDIO USE_FULL_SCREEN_INTENT VIBRATE WAKE_LOCK',
    );
    expect(short(declared.filter(({ $ }) => $['tools:node'] === 'remove'))).toContain('READ_EXTERNAL_STORAGE');
  });

  test('allows no backup, no transfer to another phone and no cleartext', () => {
    expect(app.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/no_backup',
      'android:usesCleartextTraffic': 'false',
    });
    expect(read('android/app/src/main/res/xml/no_backup.xml')).toMatch(/<device-transfer><exclude domain="root"/);
  });

  test('shows only the ring’s own activity over the lock screen, and exports nothing of the module', () => {
    const [own] = ringing.application;
    const overLock = [...app.application[0].activity, ...own.activity].filter(({ $ }) => $['android:showWhenLocked']);
    expect(names(overLock)).toEqual(['app.urgentnudge.ringing.RingActivity']);
    for (const { $ } of [...own.activity, ...own.service, ...own.receiver]) {
      expect($['android:exported']).toBe('false');
      const path = `modules/ringing/android/src/main/java/${$['android:name'].replaceAll('.', '/')}.kt`;
      expect(read(path)).toContain(`class ${basename(path, '.kt')} `);
    }
    expect(own.service.flatMap(actions)).toEqual(['com.google.firebase.MESSAGING_EVENT']);
  });

  test('keeps its links on an activity that no icon change switches off', () => {
    const [{ activity, 'activity-alias': aliases }] = app.application;
    expect(names(activity)).toEqual(['.MainActivity']);
    expect(actions(activity[0])).toEqual(['android.intent.action.VIEW']);
    expect(activity[0]['intent-filter'][0].data).toEqual([{ $: { 'android:scheme': 'urgentnudge' } }]);
    expect(aliases.map(({ $ }: Xml) => [$['android:name'], $['android:enabled']])).toEqual(
      themes.map((theme, index) => [`.Icon_${theme}`, String(index === 0)]),
    );
    expect(aliases.map(actions)).toEqual(themes.map(() => ['android.intent.action.MAIN']));
    expect(read('android/app/build.gradle')).toContain(`namespace '${APP_ID}'`);
  });

  test('has the widget, and each resource that Kotlin looks up by name', () => {
    expect(names(app.application[0].receiver)).toEqual(['.widget.Pager']);
    const wanted = [
      ...['ring_urgent', 'ring_sos', 'knock_owl'].map((name) => `raw/${name}.wav`),
      ...mascots.map((mascot) => `drawable-nodpi/mascot_${mascot}.png`),
      ...themes.map((theme) => `mipmap-anydpi/icon_${theme}.xml`),
      'drawable-xhdpi/notification_icon.png',
    ];
    expect(wanted.filter((path) => !existsSync(join(copy, 'android/app/src/main/res', path)))).toEqual([]);
  });
});

describe('iOS', () => {
  test('is time-sensitive and not critical by default, and shares one group with its extensions', () => {
    const group = { [APP_GROUPS]: [`group.${APP_ID}`] };
    expect(readPlist('ios/UrgentNudge/UrgentNudge.entitlements')).toEqual({
      ...group,
      'aps-environment': 'development',
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
    expect(readPlist('ios/.targets/PagerNotifications/generated.entitlements')).toEqual(group);
    expect(readPlist('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual(group);
  });

  test('asks only for what it uses, and allows no cleartext', () => {
    const info = readPlist('ios/UrgentNudge/Info.plist');
    expect(Object.keys(info).flatMap((key) => key.match(/^NS(\w+)UsageDescription$/)?.[1] ?? [])).toEqual([
      'Camera',
      'Contacts',
      'LocalNetwork',
      'LocationWhenInUse',
      'Microphone',
      'PhotoLibrary',
    ]);
    expect(info.UIBackgroundModes).toEqual(['location']);
    expect(Object.values(info.NSAppTransportSecurity)).toEqual([false, false]);
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('urgentnudge');
  });

  test('embeds the widget and the notification extension, which links the ledger', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(copy);
    const targets = IOSConfig.Target.getNativeTargets(project).map(([, { name }]: Xml) => name.replaceAll('"', ''));
    expect(targets.sort()).toEqual(['ExpoWidgetsTarget', 'PagerNotifications', 'UrgentNudge']);
    const text = read('ios/UrgentNudge.xcodeproj/project.pbxproj');
    expect(text).toContain('ExpoWidgetsTarget.appex in Embed Foundation Extensions');
    expect(text).toContain('PagerNotifications.appex in Embed Foundation Extensions');
    // The ledger finds the app group by cutting the last part off the extension's identifier.
    expect(text).toContain(`PRODUCT_BUNDLE_IDENTIFIER = ${APP_ID}.notifications;`);
    expect(read('ios/Podfile')).toContain("'targets', '**', 'pods.rb'");
    const pod = read('targets/PagerNotifications/pods.rb').match(/:path => '(.+)'/)?.[1];
    expect(existsSync(join(copy, 'ios', `${pod}/PagerLedger.podspec`))).toBe(true);
  });

  test('bundles each sound that a push can name, and an icon for each theme', () => {
    const text = read('ios/UrgentNudge.xcodeproj/project.pbxproj');
    for (const sound of [...Object.values(pushWireNames.sounds), ...mascots.map((mascot) => `knock_${mascot}.wav`)]) {
      expect(text).toContain(`${sound} in Resources`);
    }
    const icons = themes.slice(1).map((theme) => `Icon_${theme}`);
    expect(text).toContain(`ALTERNATE_APPICON_NAMES = "${icons.join(' ')}"`);
    const sets = globSync('ios/UrgentNudge/Images.xcassets/Icon_*/icon.png', { cwd: copy });
    expect(sets.map((path) => path.match(/Icon_\w+/)?.[0]).sort()).toEqual(icons.sort());
  });
});

test('a host’s settings reach both builds', async () => {
  const services = join(folder, 'google-services.json');
  writeFileSync(services, JSON.stringify({ project_info: { project_id: 'family-pager' } }));
  const config = JSON.parse(
    await run('expo', ['config', '--type', 'introspect', '--json'], copy, {
      NUDGE_APP_ID: 'org.example.pager',
      NUDGE_CRITICAL_ALERTS: '1',
      NUDGE_DEVELOPMENT_BUILD: '1',
      NUDGE_GOOGLE_SERVICES: services,
      NUDGE_GOOGLE_MAPS_KEY: 'maps-key',
    }),
  );
  const { ios, android } = config._internal.modResults;
  expect(config.extra).toMatchObject({ criticalAlerts: true, googleMaps: true, fcmProject: 'family-pager' });
  expect(ios.entitlements[CRITICAL]).toBe(true);
  expect(ios.entitlements[APP_GROUPS]).toContain('group.org.example.pager');
  const [application] = android.manifest.manifest.application;
  expect(application.$['android:usesCleartextTraffic']).toBe('true');
  expect(JSON.stringify(application['meta-data'])).toContain('maps-key');
});

describe('autolinking', () => {
  const autolinking = async (...args: string[]) =>
    JSON.parse(await run('expo-modules-autolinking', [...args, '--json'], APP));
  const { dependencies } = JSON.parse(readFileSync(join(APP, 'package.json'), 'utf8'));
  const configs = [
    ...Object.keys(dependencies).map((name) => [name, join(ROOT, 'node_modules', name, 'expo-module.config.json')]),
    ...Object.keys(sources('modules/*/expo-module.config.json')).map((path) => [path.split('/')[1], join(APP, path)]),
  ].filter(([, path]) => existsSync(path ?? ''));

  test.each([
    ['android', /^android$/, ['expo-widgets']],
    ['apple', /^(apple|ios)$/, []],
  ])('finds every module for %s', async (platform, supported, leftOut: string[]) => {
    const { modules, configuration } = await autolinking('resolve', '-p', platform);
    const expected = configs
      .filter(([, path]) => require(path ?? '').platforms.some((each: string) => supported.test(each)))
      .flatMap(([name]) => (leftOut.includes(name ?? '') ? [] : name));
    expect(expected).toContain('ringing');
    expect(modules.map(({ packageName }: Xml) => packageName)).toEqual(expect.arrayContaining(expected));
    const own = JSON.stringify(modules.find(({ packageName }: Xml) => packageName === 'ringing'));
    if (platform === 'android') expect(configuration.buildFromSource).toEqual(['expo-notifications']);
    else expect(own).toMatch(/"podName":"PagerLedger".*RingingAppDelegateSubscriber/);
  });

  test('finds no module twice', async () => {
    expect((await autolinking('verify')).duplicates).toEqual([]);
  });
});
