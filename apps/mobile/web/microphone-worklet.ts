// Runs on the audio thread, and hands every sample to the page. Messages queue, so a busy page loses none.

declare const AudioWorkletProcessor: new () => { port: MessagePort };
declare function registerProcessor(name: string, processor: unknown): void;

const SAMPLES_PER_MESSAGE = 2048;

registerProcessor(
  'microphone',
  class extends AudioWorkletProcessor {
    #held: number[] = [];
    #open = true;

    constructor() {
      super();
      // Any message means stop. Null tells the page that it has everything.
      this.port.onmessage = (): void => {
        this.#handOver();
        this.#open = false;
        this.port.postMessage(null);
      };
    }

    process([input]: Float32Array[][]): boolean {
      if (this.#open) this.#held.push(...(input?.[0] ?? []));
      if (this.#held.length >= SAMPLES_PER_MESSAGE) this.#handOver();
      return this.#open;
    }

    #handOver(): void {
      if (this.#held.length > 0) this.port.postMessage(Float32Array.from(this.#held.splice(0)));
    }
  },
);
