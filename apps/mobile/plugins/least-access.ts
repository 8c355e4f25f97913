import { join } from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';
import { resourcesOf, write } from './files.ts';

const EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

/** From Android 12, `allowBackup: false` still lets a new phone copy the app's data from the old one. */
const withoutTransfer: ConfigPlugin = (config) =>
  withDangerousMod(
    withAndroidManifest(config, (mod) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      application.$['android:dataExtractionRules'] = '@xml/no_backup';
      return mod;
    }),
    [
      'android',
      (mod) => {
        const rules = `<cloud-backup>${EVERYTHING}</cloud-backup><device-transfer>${EVERYTHING}</device-transfer>`;
        write(join(resourcesOf(mod), 'xml/no_backup.xml'), `<data-extraction-rules>${rules}</data-extraction-rules>`);
        return mod;
      },
    ],
  );

/** Libraries declare these whether or not the app uses them. */
const withoutUnusedModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['location'];
    mod.modResults.NSSupportsLiveActivities = false;
    return mod;
  });

/** List it first: the first plugin has the last word. */
const withLeastAccess: ConfigPlugin = (config) => withPlugins(config, [withoutTransfer, withoutUnusedModes]);

export default withLeastAccess;
