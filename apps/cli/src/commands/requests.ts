import type { Engine, IncomingRequest, OutgoingRequest } from '@nudge/client';
import { toTimestamp } from '@nudge/protocol';
import type { Command } from 'commander';
import { warnIfOffline, withDevice } from '../device/open.ts';
import { submit } from '../device/submit.ts';
import { findPerson } from '../input/who.ts';
import { everyoneIn, nameAndId, personJson, personLine } from '../show/people.ts';
import { formatTime } from '../show/time.ts';
import { refused } from '../terminal/failure.ts';
import { examples } from '../terminal/help.ts';
import type { Output } from '../terminal/output.ts';

function findIncoming(engine: Engine, words: string[]): IncomingRequest {
  const who = words.join(' ');
  const sentence = `There is no request from "${who}". See: nudge requests`;
  return findPerson(who, engine.getState().incomingRequests, { code: 'not_found', sentence });
}

function outgoingLine(request: OutgoingRequest, now: number): string {
  if (request.retryAt === null) return `to    ${request.pagerId}  (waiting for their answer)`;
  return `to    ${request.pagerId}  (not accepted; you can ask again from ${formatTime(request.retryAt, now)})`;
}

export function addRequestCommands(program: Command, output: Output): void {
  program
    .command('add')
    .description('ask someone to join your circle')
    .argument('<pager-id...>', 'their pager ID, or the link that they shared')
    .addHelpText('after', examples('nudge add K7QM4XPD', 'nudge add k7qm-4xpd'))
    .action((words: string[]) =>
      withDevice(async ({ engine }) => {
        const { userId, state } = await engine.circle.sendRequest(words.join(' '));
        const person = everyoneIn(engine.getState()).find((someone) => someone.userId === userId);
        if (!person) throw refused('not_found', 'That request is no longer open.');
        const name = nameAndId(person);
        await output.print(
          { ...personJson(person), state },
          state === 'accepted'
            ? `${name} is now in your circle.`
            : `Asked ${name}. You can page them once they accept.`,
        );
      }),
    );

  program
    .command('requests')
    .description('list the requests to you and from you')
    .addHelpText('after', examples('nudge requests'))
    .action(() =>
      withDevice(async (device) => {
        const { incomingRequests, outgoingRequests } = device.engine.getState();
        const json = (request: IncomingRequest | OutgoingRequest, direction: string, state: string): object => ({
          ...personJson(request),
          direction,
          state,
          at: toTimestamp(request.at),
        });
        const lines = [
          ...incomingRequests.map((request) => `from  ${personLine(request)}`),
          ...outgoingRequests.map((request) => outgoingLine(request, device.engine.now())),
        ];
        warnIfOffline(device);
        await output.print(
          [
            ...incomingRequests.map((request) => json(request, 'incoming', 'pending')),
            ...outgoingRequests.map((request) => json(request, 'outgoing', request.retryAt ? 'declined' : 'pending')),
          ],
          lines.length > 0 ? lines : `No requests. Your pager ID is ${device.me.pagerId}.`,
        );
      }),
    );

  for (const [name, accept] of [['accept', true] as const, ['decline', false] as const]) {
    program
      .command(name)
      .description(accept ? 'accept a request, so that you can page each other' : 'decline a request')
      .argument('<who...>')
      .addHelpText('after', examples(`nudge ${name} K7QM4XPD`, `nudge ${name} Sam`))
      .action((who: string[]) =>
        withDevice(async (device) => {
          const request = findIncoming(device.engine, who);
          await submit(device, () => device.engine.circle.respondToRequest(request.userId, accept));
          const person = nameAndId(request);
          await output.print(personJson(request), accept ? `${person} is now in your circle.` : `Declined ${person}.`);
        }),
      );
  }

  program
    .command('cancel-request')
    .description('withdraw a request that you sent')
    .argument('<pager-id...>')
    .addHelpText('after', examples('nudge cancel-request K7QM4XPD'))
    .action((words: string[]) =>
      withDevice(async (device) => {
        const { engine } = device;
        const nobody = { code: 'not_found', sentence: 'You have no request to that pager ID. See: nudge requests' };
        const request = findPerson(words.join(' '), engine.getState().outgoingRequests, nobody);
        await submit(device, () => engine.circle.cancelRequest(request.userId));
        await output.print(personJson(request), `Withdrew your request to ${request.pagerId}.`);
      }),
    );
}
