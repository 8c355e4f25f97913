import type { Cancel, Engine } from '@nudge/client';
import { type CrashReport, crashReport, isPagerError, type Platform as Kind } from '@nudge/protocol';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { onReportedError } from '@/platform/errors';
import { follow } from '@/platform/follow';
import { getPreference, setPreference } from '@/platform/preferences';
import { onUncaughtError } from '@/platform/uncaught';
import { reportOf } from './report';

export const CRASH_REPORTS_OFF = 'device.crash-reports-off';
/** Stored before it is sent, since a fatal error ends the app first. */
const UNSENT = 'unsent-crash-report';
const MOST_PER_RUN = 5;

export function startCrashReports(engine: Engine): Cancel {
  const seen = new Set<string>();
  let sending = false;
  const isWanted = (): boolean => {
    const { session, server } = engine.getState();
    return session === 'signed_in' && server?.crashReports === true && getPreference(CRASH_REPORTS_OFF) === null;
  };

  async function sendUnsent(): Promise<void> {
    const unsent = getPreference(UNSENT);
    if (unsent === null || sending) return;
    sending = true;
    try {
      const report: CrashReport | undefined = crashReport.safeParse(JSON.parse(unsent)).data;
      if (report && isWanted()) await engine.account.reportCrash(report);
      if (getPreference(UNSENT) === unsent) setPreference(UNSENT, null);
    } catch {
      // It goes when the link next changes. Reporting this failure would only cause another.
    } finally {
      sending = false;
    }
  }

  function record(error: unknown): void {
    if (isPagerError(error) || !isWanted() || seen.size >= MOST_PER_RUN) return;
    const build = { version: Constants.expoConfig?.version ?? 'unknown', platform: Platform.OS as Kind };
    const report = JSON.stringify(reportOf(error, build));
    if (seen.has(report)) return;
    seen.add(report);
    setPreference(UNSENT, report);
    void sendUnsent();
  }

  const stops = [onReportedError(record), onUncaughtError(record), follow(engine, ({ link }) => [link], sendUnsent)];
  return () => {
    for (const stop of stops) stop();
  };
}
