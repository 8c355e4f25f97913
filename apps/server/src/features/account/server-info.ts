import { type ServerInfo, toTimestamp } from '@nudge/protocol';
import type { Handler } from '../../feature.ts';
import { version } from '../../version.ts';

export const describeServer: Handler<'server_info'> = async ({ context }) => {
  const { mapTilesUrl, mapAttribution } = context.config;
  const info: ServerInfo = {
    product: 'urgent-nudge',
    version,
    now: toTimestamp(context.clock.now()),
    codeDelivery: context.mailer.delivery,
    appleSignIn: false,
    push: { apnsTopic: null, fcmProject: null, webPushKey: null },
    mapTiles: mapTilesUrl && mapAttribution ? { url: mapTilesUrl, attribution: mapAttribution } : null,
    crashReports: false,
  };
  for (const feature of context.features) Object.assign(info, await feature.serverInfo?.(context));
  return info;
};
