import { expect, test } from 'vitest';
import { simulate } from './simulate.ts';

/** Has the server's send path take what it would have answered with `outcome`. */
async function accept({ world }, outcome) {
  const [{ source }] = await world.server.sql("select pg_get_functiondef('apply_nudge_batch'::regproc) as source");
  expect(source).toContain(outcome);
  await world.server.sql(source.replace(outcome, "'accepted'"));
}

test('the simulation catches a server that takes a repeated send for a new one', async () => {
  const sabotage = async (scene) => {
    await scene.world.server.sql('alter table nudges drop constraint nudges_pkey');
    await accept(scene, "'repeat'");
  };
  await expect(simulate({ seed: 1, steps: 400, sabotage })).rejects.toThrow(
    /Seed 1 failed: a nudge was accepted twice/,
  );
});

test('the simulation catches a server that does not check consent', async () => {
  const sabotage = (scene) => accept(scene, "'not_connected'");
  await expect(simulate({ seed: 2, steps: 400, sabotage })).rejects.toThrow(/a nudge was let through without consent/);
});

test('the simulation catches a server that does not escalate', async () => {
  const sabotage = ({ world }) =>
    world.server.sql(`
      create function forget_timer() returns trigger language plpgsql as $$ begin new.next_alert_at = null; return new; end $$;
      create trigger forget before insert or update on sos_events for each row execute function forget_timer()`);
  await expect(simulate({ seed: 3, steps: 400, sabotage })).rejects.toThrow(/was not (alerted|repeated) when due/);
});
