const SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** From now on the first Ctrl-C or SIGTERM aborts this signal instead of the process. A second one ends the process. */
export function catchInterruption(): AbortSignal {
  const controller = new AbortController();
  const interrupt = (): void => {
    for (const signal of SIGNALS) process.off(signal, interrupt);
    controller.abort();
  };
  for (const signal of SIGNALS) process.on(signal, interrupt);
  return controller.signal;
}
