import type { PushPayload } from '@nudge/protocol';
import type { PushGateway } from '@nudge/server';

/** Stands in for Apple's and Google's services: it accepts every push and keeps it until its device collects it. */
export class PushService implements PushGateway {
  /** Everything that the server ever sent. */
  readonly sent: { token: string; payload: PushPayload }[] = [];
  private readonly waiting = new Map<string, PushPayload[]>();

  async register(): Promise<void> {}

  readonly send: PushGateway['send'] = async (_userId, payload, { address: { token } }) => {
    this.sent.push({ token, payload });
    this.waiting.set(token, [...(this.waiting.get(token) ?? []), payload]);
    return 'accepted';
  };

  collect(token: string): PushPayload[] {
    return this.waiting.get(token)?.splice(0) ?? [];
  }

  async close(): Promise<void> {}
}
