/** A camera, microphone, phone book or file failure whose message is a translated sentence for the person. */
export class DeviceError extends Error {
  /** The phone's settings can put it right. */
  readonly fixInSettings: boolean;

  constructor(sentence: string, fixInSettings = false) {
    super(sentence);
    this.name = 'DeviceError';
    this.fixInSettings = fixInSettings;
  }
}
