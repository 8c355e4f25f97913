import { readFileSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';
import { themes } from './src/design/themes.ts';
import { WIDGET_NAME } from './src/features/widget/name.ts';
import { SCHEME } from './src/platform/phone/links.ts';

// docs/phones.md explains these settings.
const { NUDGE_APPLE_TEAM_ID, NUDGE_GOOGLE_SERVICES, NUDGE_GOOGLE_MAPS_KEY, NUDGE_EAS_PROJECT_ID } = process.env;
const appId = process.env.NUDGE_APP_ID || 'app.urgentnudge.pager';
const criticalAlerts = process.env.NUDGE_CRITICAL_ALERTS === '1';
const development = process.env.NUDGE_DEVELOPMENT_BUILD === '1';

const appGroup = `group.${appId}`;
const { colors, iconGround } = themes.sunrise;
const cameraPermission = 'To scan a pager ID, and to take a photo for a nudge.';
const microphonePermission = 'To record a voice nudge.';
const widgetDescription = 'SOS and your favourite people.';
const sounds = ['knock_owl', 'knock_cat', 'knock_robot', 'knock_duck', 'ring_urgent_long', 'ring_sos_long'];

function firebaseProject(path: string): string {
  return JSON.parse(readFileSync(path, 'utf8')).project_info.project_id;
}

const config: ExpoConfig = {
  name: 'Urgent Nudge',
  slug: 'urgent-nudge',
  scheme: SCHEME,
  version: '0.2.0',
  icon: './assets/icons/sunrise.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    appleTeamId: NUDGE_APPLE_TEAM_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: development } },
    entitlements: {
      'com.apple.security.application-groups': [appGroup],
      'com.apple.developer.usernotifications.time-sensitive': true,
      // Signing fails with this unless Apple has granted it.
      ...(criticalAlerts && { 'com.apple.developer.usernotifications.critical-alerts': true }),
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    googleServicesFile: NUDGE_GOOGLE_SERVICES,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive_foreground_sunrise.png',
      monochromeImage: './assets/icons/adaptive_monochrome.png',
      backgroundColor: iconGround,
    },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'WRITE_CONTACTS',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', bundler: 'metro' },
  extra: {
    criticalAlerts,
    googleMaps: Boolean(NUDGE_GOOGLE_MAPS_KEY),
    ...(NUDGE_GOOGLE_SERVICES && { fcmProject: firebaseProject(NUDGE_GOOGLE_SERVICES) }),
    ...(NUDGE_EAS_PROJECT_ID && { eas: { projectId: NUDGE_EAS_PROJECT_ID } }),
  },
  plugins: [
    './plugins/least-access.ts',
    [
      './plugins/app-icons.ts',
      Object.fromEntries(Object.values(themes).map((theme) => [theme.name, theme.iconGround])),
    ],
    './plugins/ring-assets.ts',
    ['expo-router', { root: './src/app' }],
    'expo-font',
    ['expo-localization', { supportsRTL: true }],
    ['expo-build-properties', { android: { minSdkVersion: 29, usesCleartextTraffic: development } }],
    ['expo-dev-client', { addGeneratedScheme: development }],
    ['expo-splash-screen', { image: './assets/icons/splash.png', imageWidth: 160, backgroundColor: colors.canvas }],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        color: colors.accent,
        sounds: sounds.map((name) => `./assets/sounds/${name}.wav`),
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'To show your people where you are, only during an SOS that you send.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        isIosBackgroundLocationEnabled: true,
      },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    [
      'expo-image-picker',
      { cameraPermission, microphonePermission, photosPermission: 'To send a photo that you pick.' },
    ],
    ['expo-contacts', { contactsPermission: 'To pick the number that a call button dials.' }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-apple-authentication',
    ['react-native-maps', { androidGoogleMapsApiKey: NUDGE_GOOGLE_MAPS_KEY }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${appId}.widget`,
        groupIdentifier: appGroup,
        widgets: [
          {
            name: WIDGET_NAME,
            displayName: 'Urgent Nudge',
            description: widgetDescription,
            ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            name: WIDGET_NAME,
            label: 'Urgent Nudge',
            description: widgetDescription,
            minWidth: '250dp',
            minHeight: '64dp',
            targetCellWidth: 4,
            targetCellHeight: 1,
            resizeMode: 'horizontal',
          },
        ],
      },
    ],
    '@bacons/apple-targets',
  ],
};

export default config;
