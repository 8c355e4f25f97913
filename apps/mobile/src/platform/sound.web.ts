import type { Cancel, Ring } from '@nudge/client';
import type { Mascot } from '@nudge/protocol';
import { Asset } from 'expo-asset';
import { useSyncExternalStore } from 'react';
import { reportError } from './errors';
import { knockSounds, ringSounds } from './sound-files';

// Web Audio, because an <audio> element leaves a gap in a loop and must be unlocked for each file.

/** A context that may play also starts out suspended, for about this long. */
const START_GRACE_MS = 500;
const GESTURES = ['pointerdown', 'pointerup', 'click', 'keydown'];

const buffers = new Map<number, Promise<AudioBuffer>>();
const listeners = new Set<() => void>();
let context: AudioContext | undefined;
let blocked = false;

function audio(): AudioContext {
  if (context) return context;
  context = new AudioContext();
  context.addEventListener('statechange', announce);
  setTimeout(announce, START_GRACE_MS);
  for (const gesture of GESTURES) window.addEventListener(gesture, unlockSound, { capture: true, passive: true });
  return context;
}

function announce(): void {
  blocked = !canSound();
  for (const listener of listeners) listener();
}

function load(sound: number): Promise<AudioBuffer> {
  const loading =
    buffers.get(sound) ??
    fetch(Asset.fromModule(sound).uri)
      .then((response) => response.arrayBuffer())
      .then((bytes) => audio().decodeAudioData(bytes));
  buffers.set(sound, loading);
  loading.catch(() => buffers.delete(sound));
  return loading;
}

function play(sound: number, loop: boolean): Cancel {
  const source = new AudioBufferSourceNode(audio(), { loop });
  source.connect(audio().destination);
  const started = load(sound).then((buffer) => {
    source.buffer = buffer;
    source.start();
  });
  started.catch(reportError);
  return () => {
    source.disconnect();
    started.then(
      () => source.stop(),
      () => {},
    );
  };
}

/** Safari's mute switch silences every kind of session but `playback`. */
function setSessionType(type: 'playback' | 'auto'): void {
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) audioSession.type = type;
}

export function preloadSounds(): void {
  audio();
  // One that fails now is fetched again when it is needed.
  for (const sound of [...Object.values(ringSounds), ...Object.values(knockSounds)]) void load(sound);
}

export function canSound(): boolean {
  return context?.state === 'running';
}

export function onSoundChange(listener: () => void): Cancel {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useSoundBlocked(): boolean {
  return useSyncExternalStore(onSoundChange, () => blocked);
}

export function unlockSound(): void {
  if (!canSound()) void audio().resume();
}

export function playKnock(mascot: Mascot): void {
  // While sound is blocked, knocks would pile up and all play at the first touch.
  if (canSound()) play(knockSounds[mascot], false);
}

/** While sound is blocked it waits, and starts at the first touch. */
export function loopRingtone(sound: Ring['sound']): Cancel {
  setSessionType('playback');
  unlockSound();
  const stop = play(ringSounds[sound], true);
  return () => {
    stop();
    setSessionType('auto');
  };
}
