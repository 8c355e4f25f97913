export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Sizes and counts. Lengths of text count characters as people see them. */
export const limits = {
  nudgeText: 500,
  displayName: 40,
  deviceName: 60,
  sosMessage: 200,
  reportNote: 300,
  /** Bytes that one visible character may take on average; the longest emoji takes 35. */
  bytesPerCharacter: 40,
  envelopeCharacters: 32_768,
  /** A file that is chosen as a photo or an avatar, before it is shrunk. */
  pictureFileBytes: 100_000_000,
  photoEdge: 2048,
  photoBytes: 3_000_000,
  voiceMs: 60 * SECOND,
  /** A photo or voice recording after encryption. */
  mediaBytes: 3_000_064,
  avatarEdge: 320,
  avatarBytes: 100_000,
  devicesPerUser: 8,
  contactsPerUser: 250,
  /** Requests that wait for an answer. */
  requestsSent: 250,
  requestsReceived: 500,
  endedSosPerUser: 200,
  urgentPerPairPerHour: 10,
  codeTries: 5,
  receiptsPerCall: 500,
  eventsPerPage: 500,
  /** One request body or socket frame from a device: an SOS sealed for a full circle fits. */
  requestBytes: 512 * 1024,
} as const;

export const timings = {
  ring: 180 * SECOND,
  codeLifetime: 10 * MINUTE,
  accessTokenLifetime: 15 * MINUTE,
  refreshProofTolerance: 10 * MINUTE,
  waitAfterDecline: 7 * DAY,
  /** A nudge whose id is older is refused, so the server need not remember it for ever. */
  nudgeIdLifetime: 730 * DAY,
  signedUrlLifetime: 10 * MINUTE,
  poll: 20 * SECOND,
  heartbeat: 20 * SECOND,
  callTimeout: 10 * SECOND,
  outboxBackoff: [5 * SECOND, 15 * SECOND, 60 * SECOND, 5 * MINUTE],
  /** How long an urgent nudge or SOS may go without a device's receipt before its sender is told. */
  unconfirmedAfter: 10 * SECOND,
  /** How long the server may be out of reach before Home warns that nobody can page you. */
  outOfReachAfter: 5 * MINUTE,
  sosHold: 3 * SECOND,
  sosCircleAfter: 60 * SECOND,
  sosRepeat: 3 * MINUTE,
  sosRetry: 10 * SECOND,
  sosFirstReminder: 30 * MINUTE,
  sosLaterReminders: HOUR,
  locationPing: 15 * SECOND,
  positionStaleAfter: MINUTE,
  positionKeptOnDevice: DAY,
  checkInShortest: 30 * SECOND,
  checkInLongest: 7 * DAY,
  checkInWarning: 5 * MINUTE,
  testRingAfter: 10 * SECOND,
} as const;
