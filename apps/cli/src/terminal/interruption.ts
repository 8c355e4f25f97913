const SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** One Ctrl-C arrives twice under `npm start`: from the terminal, and passed on by npm. */
const ECHO_MS = 1000;

/** From now on the first Ctrl-C or SIGTERM aborts this signal instead of the process. A later one ends the process. */
export function catchInterruption(): AbortSignal {
  const controller = new AbortController();
  const interrupt = (): void => {
    controller.abort();
    setTimeout(() => {
      for (const signal of SIGNALS) process.off(signal, interrupt);
    }, ECHO_MS).unref();
  };
  for (const signal of SIGNALS) process.on(signal, interrupt);
  return controller.signal;
}
