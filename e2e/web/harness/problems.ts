import type { BrowserContext } from 'playwright-core';

/** The browser logs each refusal by the server and each try while offline. The app shows those to the person. */
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;
/** Test profiles are private ones. */
const NO_PUSH = /does not support the Push API in incognito/;

/** Reports console errors, uncaught errors, policy violations, missing files and requests to other origins. */
export async function watchForProblems(
  context: BrowserContext,
  origins: string[],
  report: (problem: string) => void,
): Promise<void> {
  context.on('console', (message) => {
    if (message.type() === 'error' && ![NETWORK_NOISE, NO_PUSH].some((noise) => noise.test(message.text())))
      report(`Console error: ${message.text()}`);
  });
  context.on('weberror', (failure) => report(`Uncaught: ${failure.error().stack || failure.error().message}`));
  context.on('request', (request) => {
    const { protocol, origin, href } = new URL(request.url());
    if (protocol.startsWith('http') && !origins.includes(origin)) report(`Request to another origin: ${href}`);
  });
  context.on('response', (response) => {
    const { pathname } = new URL(response.url());
    if (response.status() === 404 && !pathname.startsWith('/v1/')) report(`Missing file: ${pathname}`);
  });
  await context.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI, sourceFile, lineNumber }) =>
      console.error(`Policy violation: ${violatedDirective} blocked ${blockedURI} at ${sourceFile}:${lineNumber}`),
    );
  });
}
