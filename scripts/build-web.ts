import { ensureWebBuild } from './setup/web-build.ts';

await ensureWebBuild();
