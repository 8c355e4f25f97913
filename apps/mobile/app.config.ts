import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Urgent Nudge',
  slug: 'urgent-nudge',
  scheme: 'urgentnudge',
  version: '0.1.0',
  ios: { bundleIdentifier: 'app.urgentnudge.pager', supportsTablet: true },
  android: { package: 'app.urgentnudge.pager' },
  web: { output: 'single', bundler: 'metro' },
  plugins: [['expo-router', { root: './src/app' }], 'expo-font', ['expo-localization', { supportsRTL: true }]],
};

export default config;
