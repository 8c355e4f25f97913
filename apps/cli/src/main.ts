#!/usr/bin/env node
import { createProgram } from './program.ts';
import { reportFailure } from './terminal/failure.ts';

// The reader has gone, as after `nudge watch | head -1`. What it did not get is not reported as delivered.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));

try {
  await createProgram().parseAsync();
} catch (error) {
  process.exitCode = reportFailure(error);
}
