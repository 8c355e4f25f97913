import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';

test('a Ctrl-C that arrives twice still lets the command finish', () => {
  const script = `
    import { once } from 'node:events';
    import { catchInterruption } from ${JSON.stringify(import.meta.resolve('./interruption.ts'))};
    const interruption = catchInterruption();
    const working = setInterval(() => {}, 1000);
    process.kill(process.pid, 'SIGINT');
    await once(interruption, 'abort');
    process.kill(process.pid, 'SIGINT');
    setImmediate(() => {
      clearInterval(working);
      console.log('finished');
    });`;
  expect(execFileSync(process.execPath, ['--input-type=module', '-e', script], { encoding: 'utf8' })).toBe(
    'finished\n',
  );
});
