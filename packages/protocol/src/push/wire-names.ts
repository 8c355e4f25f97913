/** The names in a push that the server, Kotlin and Swift have to spell alike. */
export const pushWireNames = {
  /** FCM: the one data key, which holds the PushPayload as JSON. APNs: the key under `apnsContainerKey`. */
  payloadKey: 'pager',
  /** expo-notifications reads a remote notification's data only from this top-level key. */
  apnsContainerKey: 'body',
  acknowledgeCategory: 'ACKNOWLEDGE',
  sounds: { normal: 'knock_owl.wav', urgent: 'ring_urgent_long.wav', sos: 'ring_sos_long.wav' },
} as const;
