// Stand-ins for the libraries that need a phone. SQL, cryptography and the network are real.
const { AppState, Platform } = require('react-native');
const { phone: mockPhone } = require('./phone');

Object.assign(Platform.constants, { Model: 'Pixel' });
AppState.currentState = 'active';
AppState.addEventListener = mockPhone.listen;

Object.assign(globalThis.expo.modules, { Ringing: mockPhone.ringing, ExpoIntentLauncher: mockPhone.intents });
jest.mock('@/platform/network', () => ({ network: require('@nudge/client-node').nodeNetwork }));
jest.mock('react-native-libsodium', () => ({ __esModule: true, default: require('libsodium-wrappers') }));
jest.mock('@op-engineering/op-sqlite', () => ({
  open() {
    const database = new (process.getBuiltinModule('node:sqlite').DatabaseSync)(':memory:');
    return { execute: async (statement, params = []) => ({ rows: database.prepare(statement).all(...params) }) };
  },
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockPhone.files.get(`keychain/${key}`) ?? null,
  setItemAsync: async (key, value) => void mockPhone.files.set(`keychain/${key}`, value),
  deleteItemAsync: async (key) => void mockPhone.files.delete(`keychain/${key}`),
}));
jest.mock('expo-file-system', () => {
  const { files } = mockPhone;
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get contents() {
      return [...files.keys()].filter((path) => `${path}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.contents.length > 0;
    }
    create() {}
    delete() {
      for (const path of this.contents) files.delete(path);
    }
    write(content) {
      files.set(this.uri, content);
    }
    textSync() {
      return files.get(this.uri);
    }
    async bytes() {
      return files.get(this.uri);
    }
    moveSync(target) {
      target.write(files.get(this.uri));
      this.delete();
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: { uri: 'document' }, cache: { uri: 'cache' } } };
});
jest.mock('expo-contacts/legacy', () => ({ presentContactPickerAsync: async () => null }));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-application', () => ({
  applicationId: 'org.example.nudge',
  getIosPushNotificationServiceEnvironmentAsync: async () => null,
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {
    expoConfig: { version: '0.1.0', scheme: 'urgentnudge', extra: { criticalAlerts: true, fcmProject: 'nudge-test' } },
  },
}));
jest.mock('expo-notifications', () => {
  async function getPermissionsAsync() {
    const granted = mockPhone.permission === 'granted';
    const status = { undetermined: 0, denied: 1, granted: 2 }[mockPhone.permission];
    const ios = { status, allowsSound: granted, allowsDisplayOnLockScreen: granted, allowsCriticalAlerts: granted };
    return { granted, canAskAgain: mockPhone.permission !== 'denied', ios };
  }
  return {
    ...jest.requireActual('expo-notifications/build/NotificationPermissions.types'),
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    DEFAULT_ACTION_IDENTIFIER: 'default',
    getPermissionsAsync,
    requestPermissionsAsync() {
      if (mockPhone.permission === 'undetermined') mockPhone.permission = 'granted';
      return getPermissionsAsync();
    },
    getDevicePushTokenAsync: async () => ({ data: mockPhone.pushToken }),
    addPushTokenListener: (listener) => mockPhone.listen('token', listener),
    addNotificationReceivedListener: (listener) => mockPhone.listen('notification', listener),
    addNotificationResponseReceivedListener: (listener) => mockPhone.listen('response', listener),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse() {},
    setNotificationHandler() {},
    registerTaskAsync: async () => {},
    scheduleNotificationAsync: async (request) => mockPhone.scheduled.push(request),
    getAllScheduledNotificationsAsync: async () => [...mockPhone.scheduled],
    async cancelScheduledNotificationAsync(id) {
      const index = mockPhone.scheduled.findIndex(({ identifier }) => identifier === id);
      if (index >= 0) mockPhone.scheduled.splice(index, 1);
    },
  };
});
jest.mock('expo-task-manager', () => ({ defineTask: (name, task) => mockPhone.tasks.set(name, task) }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: false, status: 'undetermined', canAskAgain: true }),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false, status: 'denied', canAskAgain: false })),
  hasStartedLocationUpdatesAsync: async () => false,
}));
jest.mock('expo-audio', () => ({
  AudioQuality: {},
  IOSOutputFormat: {},
  setAudioModeAsync: async () => {},
  createAudioPlayer() {
    const player = {
      play: () => Object.assign(player, { playing: true }),
      pause: () => Object.assign(player, { playing: false }),
      release() {},
      addListener() {},
    };
    mockPhone.players.push(player);
    return player;
  },
}));
jest.mock('expo-widgets', () => ({
  createWidget: (_name, layout) => ({
    updateSnapshot: (props) => Object.assign(mockPhone, { widget: { layout, props } }),
  }),
}));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  requestWidgetUpdate: async ({ renderWidget }) => Object.assign(mockPhone, { widget: renderWidget() }),
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker', Circle: 'Circle' }));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('burnt', () => ({ toast: jest.fn() }));
