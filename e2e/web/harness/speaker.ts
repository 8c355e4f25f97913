import type { BrowserContext, Page } from 'playwright-core';

export interface Heard {
  /** Sound has reached the page's output within the last 0.7 s or so. */
  audible: boolean;
  /** A looping sound has been started and not stopped. It may still be blocked. */
  looping: boolean;
  /** By the wall clock, when the newest loop was started. */
  loopStartedAt: number | null;
  /** Sounds that play once, such as knocks, since the page loaded. */
  knocks: number;
  vibrations: number;
}

/** Taps Web Audio's output, so that a test hears the signal itself. */
function tapSpeaker(): void {
  const loops = new Set<AudioNode>();
  const counts = { loopStartedAt: null as number | null, knocks: 0, vibrations: 0 };
  let analyser: AnalyserNode | undefined;
  const { connect } = AudioNode.prototype;
  const { start, stop } = AudioBufferSourceNode.prototype;
  const { vibrate } = Navigator.prototype;

  AudioNode.prototype.connect = function (this: AudioNode, ...args: unknown[]) {
    if (args[0] instanceof AudioDestinationNode && this instanceof AudioBufferSourceNode) {
      if (analyser?.context !== this.context) analyser = new AnalyserNode(this.context, { fftSize: 32_768 });
      Reflect.apply(connect, this, [analyser]);
    }
    return Reflect.apply(connect, this, args);
  };
  AudioBufferSourceNode.prototype.start = function (...args) {
    if (this.loop) {
      loops.add(this);
      counts.loopStartedAt = performance.timeOrigin + performance.now();
    } else counts.knocks += 1;
    start.apply(this, args);
  };
  AudioBufferSourceNode.prototype.stop = function (...args) {
    loops.delete(this);
    stop.apply(this, args);
  };
  Navigator.prototype.vibrate = function (pattern) {
    if (pattern !== 0) counts.vibrations += 1;
    return Reflect.apply(vibrate, this, [pattern]);
  };

  function heard(): Heard {
    const samples = new Float32Array(32_768);
    if (analyser?.context.state === 'running') analyser.getFloatTimeDomainData(samples);
    return { ...counts, looping: loops.size > 0, audible: samples.some((sample) => Math.abs(sample) > 0.01) };
  }
  Object.assign(window, { heard });
}

export async function listenTo(context: BrowserContext): Promise<void> {
  await context.addInitScript(tapSpeaker);
}

/** Playwright's own `evaluate`, and every locator, counts as a touch and so unblocks sound. This does not. */
export async function evaluateUntouched<Value>(page: Page, expression: string): Promise<Value> {
  const session = await page.context().newCDPSession(page);
  const { result, exceptionDetails } = await session.send('Runtime.evaluate', {
    expression,
    returnByValue: true,
    awaitPromise: true,
  });
  await session.detach();
  if (exceptionDetails) throw new Error(exceptionDetails.exception?.description ?? exceptionDetails.text);
  return result.value;
}

export function heard(page: Page): Promise<Heard> {
  return evaluateUntouched(page, 'heard()');
}
