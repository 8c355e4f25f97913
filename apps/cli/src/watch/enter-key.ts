import { spawnSync } from 'node:child_process';
import { atTerminal } from '../terminal/prompt.ts';

export interface EnterKey {
  isHeard(): boolean;
  stop(): void;
}

/** A background job that reads its terminal is suspended, and a suspended watch pages nobody. */
function isInForeground(): boolean {
  if (!atTerminal() || !process.stdout.isTTY) return false;
  if (process.platform === 'win32') return true;
  return (
    spawnSync('ps', ['-o', 'stat=', '-p', String(process.pid)], { encoding: 'utf8' }).stdout?.includes('+') === true
  );
}

/** It reads all the time, so that an Enter from before a ring cannot acknowledge it. */
export function listenForEnter(onEnter: () => void): EnterKey {
  let isHeard = false;
  function hear(wanted: boolean): void {
    if (wanted === isHeard) return;
    isHeard = wanted;
    if (wanted) process.stdin.on('data', onEnter).resume();
    else process.stdin.off('data', onEnter).pause();
  }
  const followJobControl = (): void => hear(isInForeground());
  process.on('SIGCONT', followJobControl);
  followJobControl();
  return {
    isHeard: () => isHeard,
    stop() {
      process.off('SIGCONT', followJobControl);
      hear(false);
    },
  };
}
