import { cpSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { resourcesOf } from './files.ts';

/** Android rings and draws its lock screen without JavaScript, so these have to be resources. */
const withRingAssets: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const assets = join(mod.modRequest.projectRoot, 'assets');
      for (const file of readdirSync(join(assets, 'mascots'))) {
        cpSync(join(assets, 'mascots', file), join(resourcesOf(mod), 'drawable-nodpi', `mascot_${file}`));
      }
      for (const file of ['ring_urgent.wav', 'ring_sos.wav']) {
        cpSync(join(assets, 'sounds', file), join(resourcesOf(mod), 'raw', file));
      }
      return mod;
    },
  ]);

export default withRingAssets;
