#!/usr/bin/env node
import { enableCompileCache } from 'node:module';
import { cacheFolder } from './device/home.ts';

// Loading code is most of a command's time. The cache covers only what is imported after this call.
enableCompileCache(cacheFolder());
const { run } = await import('./program.ts');
await run();
