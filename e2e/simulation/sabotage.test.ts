import { expect, test } from 'vitest';
import { simulate } from './simulate.ts';

const timeout = 300_000;

/** Has the server's send path take what it would have answered with `outcome`. */
async function accept({ world }, outcome) {
  const [{ source }] = await world.server.sql("select pg_get_functiondef('apply_nudge_entries'::regproc) as source");
  expect(source).toContain(outcome);
  await world.server.sql(source.replace(outcome, "'accepted'"));
}

/** Runs seeds until one fails, as a longer run would: not every seed happens to do what the sabotage spoils. */
async function search(sabotage, seeds = [1, 2, 3, 4, 5]) {
  for (const seed of seeds) await simulate({ seed, steps: 400, sabotage });
}

test('the simulation catches a server that takes a repeated send for a new one', { timeout }, async () => {
  const sabotage = async (scene) => {
    await scene.world.server.sql('alter table nudges drop constraint nudges_pkey');
    await accept(scene, "'repeat'");
  };
  await expect(search(sabotage)).rejects.toThrow(/Seed \d failed: a nudge was accepted twice/);
});

test('the simulation catches a server that does not check consent', { timeout }, async () => {
  const sabotage = (scene) => accept(scene, "'not_connected'");
  // Seed 5 meets it soonest.
  await expect(search(sabotage, [5, 1, 2, 3, 4])).rejects.toThrow(/a nudge was let through without consent/);
});

test('the simulation catches a server that does not escalate', { timeout }, async () => {
  const sabotage = ({ world }) =>
    world.server.sql(`
      create function forget_timer() returns trigger language plpgsql as $$ begin new.next_alert_at = null; return new; end $$;
      create trigger forget before insert or update on sos_events for each row execute function forget_timer()`);
  await expect(search(sabotage)).rejects.toThrow(/was not (alerted|repeated) when due/);
});
