const { AppState } = require('react-native');

/** The hardware and the system around the app: what a test sets, and what it looks at. */
const phone = {
  pushToken: '',
  permission: 'undetermined',
  isSilenced: false,
  status: {
    ringChannel: true,
    noticeChannel: true,
    fullScreen: false,
    dndAccess: false,
    bypassesDnd: false,
    alarmsInDnd: true,
    alarmVolume: 0.7,
    batteryUnrestricted: true,
    neverHibernates: true,
    timeSensitive: true,
  },
  acknowledgements: [],
  files: new Map(),
  players: [],
  scheduled: [],
  tasks: new Map(),
  intents: { startActivity: jest.fn(async () => {}) },
  /** What was last drawn: props on iOS, and an element on Android. */
  widget: null,
  listeners: new Map(),

  listen(event, listener) {
    const listeners = phone.listeners.get(event) ?? new Set();
    phone.listeners.set(event, listeners.add(listener));
    return { remove: () => listeners.delete(listener) };
  },
  emit(event, detail) {
    for (const listener of [...(phone.listeners.get(event) ?? [])]) listener(detail);
  },
  /** `background` is also a locked phone. */
  moveApp(state) {
    AppState.currentState = state;
    phone.emit('change', state);
  },
};

/** The native boundary. */
phone.ringing = {
  addListener: phone.listen,
  setWords: jest.fn(),
  setAccount: jest.fn(),
  setServerTime: jest.fn(),
  ring: jest.fn(),
  silence: jest.fn(),
  notify: jest.fn(),
  dismiss: jest.fn(),
  setIcon: jest.fn(async () => {}),
  canNotify: () => phone.permission === 'granted',
  isSilenced: () => phone.isSilenced,
  status: async () => phone.status,
  acknowledgements: () => phone.acknowledgements,
  forgetAcknowledgement({ id }) {
    phone.acknowledgements = phone.acknowledgements.filter((each) => each.id !== id);
  },
};

module.exports = { phone };
