import { cpSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  IOSConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withXcodeProject,
} from 'expo/config-plugins';
import { resourcesOf, write } from './files.ts';

/** The ground of each theme's icon. The first is the icon that the app is installed with. */
type Grounds = Record<string, string>;

/** Never rename one after a release: a launcher forgets a shortcut whose alias is gone. */
const iconName = (theme: string): string => `Icon_${theme}`;
const alternates = (grounds: Grounds): string[] => Object.keys(grounds).slice(1);

/** Each icon is an alias that only launches. MainActivity keeps the links and is never switched off. */
const withAliases: ConfigPlugin<Grounds> = (config, grounds) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity['intent-filter'] = activity['intent-filter']?.filter(
      ({ action }) => !action?.some(({ $ }) => $['android:name'] === 'android.intent.action.MAIN'),
    );
    const aliases = Object.keys(grounds).map((theme, index) => ({
      $: {
        'android:name': `.${iconName(theme)}`,
        'android:targetActivity': '.MainActivity',
        'android:enabled': String(index === 0),
        'android:exported': 'true',
        'android:icon': `@mipmap/icon_${theme}`,
      },
      'intent-filter': [
        {
          action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
          category: [{ $: { 'android:name': 'android.intent.category.LAUNCHER' } }],
        },
      ],
    }));
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults), { 'activity-alias': aliases });
    return mod;
  });

const withAdaptiveIcons: ConfigPlugin<Grounds> = (config, grounds) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const resources = resourcesOf(mod);
      const asset = (name: string): string => join(mod.modRequest.projectRoot, 'assets/icons', name);
      cpSync(asset('adaptive_monochrome.png'), join(resources, 'mipmap-xxxhdpi/icon_outline.png'));
      for (const theme of Object.keys(grounds)) {
        cpSync(asset(`adaptive_foreground_${theme}.png`), join(resources, `mipmap-xxxhdpi/icon_${theme}_front.png`));
        write(
          join(resources, `mipmap-anydpi/icon_${theme}.xml`),
          `<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/icon_${theme}" />
  <foreground android:drawable="@mipmap/icon_${theme}_front" />
  <monochrome android:drawable="@mipmap/icon_outline" />
</adaptive-icon>`,
        );
      }
      const colours = Object.entries(grounds).map(([theme, ground]) => `<color name="icon_${theme}">${ground}</color>`);
      write(join(resources, 'values/icon_grounds.xml'), `<resources>${colours.join('')}</resources>`);
      return mod;
    },
  ]);

const withIconSets: ConfigPlugin<Grounds> = (config, grounds) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot, projectName = '' } = mod.modRequest;
    for (const theme of alternates(grounds)) {
      const set = join(platformProjectRoot, projectName, 'Images.xcassets', `${iconName(theme)}.appiconset`);
      const images = [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }];
      cpSync(join(projectRoot, `assets/icons/${theme}.png`), join(set, 'icon.png'));
      write(join(set, 'Contents.json'), JSON.stringify({ images, info: { author: 'xcode', version: 1 } }));
    }
    const { target } = IOSConfig.XcodeUtils.getApplicationNativeTarget({ project: mod.modResults, projectName });
    const builds = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(mod.modResults, target.buildConfigurationList);
    for (const [, { buildSettings }] of builds) {
      buildSettings.ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES = `"${alternates(grounds).map(iconName).join(' ')}"`;
    }
    return mod;
  });

const withAppIcons: ConfigPlugin<Grounds> = (config, grounds) =>
  withPlugins(config, [
    [withAliases, grounds],
    [withAdaptiveIcons, grounds],
    [withIconSets, grounds],
  ]);

export default withAppIcons;
