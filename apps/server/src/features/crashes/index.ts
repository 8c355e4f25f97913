import { type CrashReport, HOUR, PagerError, SECOND } from '@nudge/protocol';
import type { Feature, Handler } from '../../feature.ts';
import { isTransient, post } from '../../infra/outbound.ts';

const PER_USER = { name: 'crashes', most: 10, perMs: HOUR };
const PER_SERVER = { name: 'all-crashes', most: 500, perMs: HOUR, scales: true };

/** Built field by field, so nothing else that a device sends can get through. */
function toItem({ errorClass, frames, version, platform }: CrashReport): object {
  const calls = frames.map(({ file, method, line, column }) => ({
    filename: file,
    method,
    lineno: line,
    colno: column,
  }));
  return {
    environment: 'production',
    level: 'error',
    platform: 'client',
    language: 'javascript',
    framework: platform,
    code_version: version,
    // Rollbar wants the most recent call last.
    body: { trace: { exception: { class: errorClass }, frames: calls.toReversed() } },
  };
}

const reportCrash: Handler<'report_crash'> = async ({ context, caller, input }) => {
  const { config, log, rateLimits, tellHost } = context;
  if (!config.rollbarToken) throw new PagerError('not_configured');
  await rateLimits.take(PER_USER, caller.userId);
  await rateLimits.take(PER_SERVER, 'server');
  const { status } = await post(new URL('/api/1/item/', config.rollbarUrl), {
    headers: { 'content-type': 'application/json', 'x-rollbar-access-token': config.rollbarToken },
    body: JSON.stringify({ data: toItem(input) }),
    signal: AbortSignal.timeout(5 * SECOND),
  });
  if (status !== 200) log.warn('crash report refused', { service: 'rollbar', status });
  if (status === 401 || status === 403) {
    tellHost('Rollbar refused a crash report. Check that NUDGE_ROLLBAR_TOKEN has the scope post_client_item.');
  }
  if (isTransient(status)) throw new PagerError('unavailable');
  return {};
};

export const crashes: Feature = {
  calls: { report_crash: reportCrash },
  serverInfo: ({ config }) => ({ crashReports: config.rollbarToken !== null }),
};
