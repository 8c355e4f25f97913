import type { Ports } from '@nudge/client';
import { isPagerError } from '@nudge/protocol';
import { type Device, type DeviceOptions, World } from '@nudge/testkit';
import { Dice } from './dice.ts';

const NAMES = ['Ana', 'Ben', 'Cleo', 'Dev'];
const DOUBLED_PERCENT = 8;

/** Triggers write down how things stood inside each of the server's transactions, for the checks to judge later. */
const WITNESS = `
create table witnessed (n serial, what text, id uuid, one uuid, other uuid, consent text, allowed boolean);
create function witness(what text, id uuid, one uuid, other uuid, allowed boolean) returns void language sql as $$
  insert into witnessed (what, id, one, other, consent, allowed)
  values (what, id, one, other, (select state from connections where owner_id = other and other_id = one), allowed) $$;
create function witness_row() returns trigger language plpgsql as $$
declare sender uuid;
begin
  if tg_table_name = 'nudges' then
    perform witness('nudge', new.id, new.sender_id, new.recipient_id, new.rings = (new.urgent and coalesce(
      (select may_ring from connections where owner_id = new.recipient_id and other_id = new.sender_id), true)));
  elsif tg_table_name = 'connections' then
    perform witness(case when new.state = 'accepted' then 'connected' else 'parted' end, null, new.owner_id, new.other_id, true);
  else
    select sender_id into sender from sos_events where id = new.sos_id;
    if tg_op = 'INSERT' or new.round > old.round then
      perform witness('round', new.sos_id, sender, new.user_id, tg_op = 'UPDATE'
        or (select in_sos from connections where owner_id = sender and other_id = new.user_id));
    end if;
    if new.responded_at is not null then perform witness('response', new.sos_id, sender, new.user_id, true); end if;
  end if;
  return null;
end $$;
create trigger witness after insert on nudges for each row execute function witness_row();
create trigger witness after update on connections for each row
  when ((old.state = 'accepted') <> (new.state = 'accepted')) execute function witness_row();
create trigger witness after insert or update on sos_recipients for each row execute function witness_row();`;

export interface Written {
  by: Device;
  senderId: string;
  recipientId: string;
  text: string;
}

/** Seeds the device's ids and jitter, and makes its network say some things twice. */
function unreliable(dice: Dice): (ports: Ports) => Ports {
  const twice = (action: () => void): void => {
    action();
    if (dice.chance(DOUBLED_PERCENT)) action();
  };
  return ({ network, sodium, ...ports }) => ({
    ...ports,
    sodium: Object.assign(Object.create(sodium), {
      randombytes_buf: (length: number) => new Uint8Array(dice.bytes(length)),
    }),
    network: {
      post(url, json, token) {
        // A second code, or a second answer to one, would only test the sign-in limits.
        if (token && dice.chance(DOUBLED_PERCENT)) network.post(url, json, token).reply.catch(() => undefined);
        return network.post(url, json, token);
      },
      openSocket(url, handlers) {
        const socket = network.openSocket(url, { ...handlers, onText: (text) => twice(() => handlers.onText(text)) });
        const send = (text: string): void => {
          const frame = JSON.parse(text);
          socket.send(text);
          // The test network tells calls apart by their refs, so the copy gets one of its own.
          if (frame.op === 'call' && dice.chance(DOUBLED_PERCENT))
            socket.send(JSON.stringify({ ...frame, ref: -frame.ref }));
        };
        return { send, close: () => socket.close() };
      },
      upload: (...transfer) => network.upload(...transfer),
      download: (url) => network.download(url),
      onConnectivity: (listener) => network.onConnectivity(listener),
    },
  });
}

/** The world of one run, and a record of what its people really did. */
export class Scene {
  readonly dice: Dice;
  readonly world: World;
  /** Each person's first device, which stands for them even after it has signed out. */
  readonly people: Device[] = [];
  readonly written = new Map<string, Written>();
  /** `seen <nudge>`, `acknowledged <nudge>`, `safe <SOS>` and `consent <user> <other user>`. */
  readonly deeds = new Set<string>();
  readonly faults: unknown[] = [];
  isServerUp = true;
  readonly #seed: number;

  private constructor(seed: number, world: World) {
    this.#seed = seed;
    this.dice = new Dice(seed);
    this.world = world;
  }

  static async open(seed: number): Promise<Scene> {
    const scene = new Scene(seed, await World.open());
    await scene.world.server.sql(WITNESS);
    for (const name of NAMES) scene.people.push(await scene.world.person(name, scene.deviceOptions()));
    for (const [index, person] of scene.people.entries()) {
      const others = scene.people.slice(index + 1).filter(() => scene.dice.chance(80));
      for (const other of others)
        scene.deeds.add(`consent ${person.userId} ${other.userId}`).add(`consent ${other.userId} ${person.userId}`);
      await scene.world.connect(person, ...others);
    }
    return scene;
  }

  deviceOptions(): DeviceOptions {
    const adaptPorts = unreliable(new Dice(`${this.#seed} device ${this.world.devices.length}`));
    return { push: this.dice.chance(50), clockSkewMs: this.dice.pick([0, 0, 300_000, -7_200_000]), adaptPorts };
  }

  /** The devices that a person could pick up and use. */
  get usable(): Device[] {
    return this.world.devices.filter((device) => device.isRunning && device.state.session === 'signed_in');
  }

  /** For a call that needs the server and so may hang on a held reply. A refusal is a fair answer; anything else is not. */
  begin(call: Promise<unknown>): void {
    call.catch((error: unknown) => isPagerError(error) || this.faults.push(error));
  }
}
