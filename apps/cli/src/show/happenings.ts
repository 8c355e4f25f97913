import type { Engine, Happening } from '@nudge/client';
import { asPrinted, contactOf, nudgeJson, nudgeLine, shortId, stateOf } from './nudges.ts';
import { nameAndId, nameOf, personJson } from './people.ts';
import { incomingSosJson, incomingSosLines, positionText } from './sos.ts';
import { formatTime } from './time.ts';

export interface Shown {
  /** The fields beside `type`. */
  json: object;
  lines: string[];
}

export function showHappening(engine: Engine, happening: Happening): Shown {
  const now = engine.now();
  const say = (json: object, sentence: string): Shown => ({ json, lines: [`${formatTime(now, now)}  ${sentence}`] });
  switch (happening.type) {
    case 'nudge.received': {
      const nudge = asPrinted(happening.nudge, 'delivered');
      return {
        json: nudgeJson(engine, nudge),
        lines: [nudgeLine(engine, nudge, { withState: nudge.state !== 'delivered' })],
      };
    }
    case 'nudge.status': {
      const { nudge } = happening;
      const party = `${nudge.direction === 'sent' ? 'to' : 'from'} ${nameOf(contactOf(engine, nudge.contactId))}`;
      return say(
        { ...nudgeJson(engine, nudge), nudgeId: nudge.id },
        `${shortId(nudge.id)}  ${party} (${stateOf(nudge)})`,
      );
    }
    case 'nudge.failed': {
      const { nudge, to } = happening;
      return say(
        nudgeJson(engine, nudge),
        `${shortId(nudge.id)}  to ${nameOf(to)} was not sent. ${nudge.failure?.message}`,
      );
    }
    case 'sos.alert':
    case 'sos.resolved':
    case 'sos.ended':
      return { json: incomingSosJson(happening.sos), lines: incomingSosLines(happening.sos, now) };
    case 'sos.location': {
      const { sos } = happening;
      return say(incomingSosJson(sos), `Position of ${sos.from.displayName}: ${positionText(sos.position, now)}`);
    }
    case 'sos.response': {
      const { from, responding } = happening;
      const sentence = `${from.displayName} ${responding ? 'is responding to your SOS' : 'cannot help after all'}.`;
      return say({ ...personJson(from), responding }, sentence);
    }
    case 'request.received': {
      const { from } = happening;
      return say(personJson(from), `Request from ${nameAndId(from)}. To accept: nudge accept ${from.pagerId}`);
    }
    case 'request.accepted':
      return say(personJson(happening.from), `${nameAndId(happening.from)} is now in your circle.`);
    case 'device.added':
      return say({ deviceId: happening.deviceId }, 'A new device signed in to your account. See: nudge devices');
    case 'check_in.missed':
      return say({}, 'You missed your check-in, so an SOS has started. To end it: nudge sos safe');
    case 'refused':
      return say({ error: happening.error.code }, `The server refused a change. ${happening.error.message}`);
    case 'unreadable':
      return say({}, 'Something arrived that needs a newer release of nudge.');
    case 'signed_out':
      return say({}, 'This device was signed out, and can no longer be paged.');
  }
}
