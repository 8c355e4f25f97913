import type { Contact, Engine, EngineState, Me } from '@nudge/client';
import { createContext, useContext, useEffect, useMemo, useReducer, useRef, useSyncExternalStore } from 'react';

const EngineContext = createContext<Engine | null>(null);

export const EngineProvider = EngineContext.Provider;

export function useEngine(): Engine {
  const engine = useContext(EngineContext);
  if (!engine) throw new Error('useEngine needs an EngineProvider above it.');
  return engine;
}

/** Renders again when the selected value changes. A selector that builds an object does so at every state change. */
export function useEngineState<Value>(selector: (state: EngineState) => Value): Value {
  const engine = useEngine();
  const subscribe = useMemo(() => engine.subscribe.bind(engine), [engine]);
  const select = useMemo(() => {
    let last: { state: EngineState; value: Value } | undefined;
    return (): Value => {
      const state = engine.getState();
      if (last?.state !== state) last = { state, value: selector(state) };
      return last.value;
    };
  }, [engine, selector]);
  return useSyncExternalStore(subscribe, select);
}

/** For screens behind sign-in. It keeps its last value while such a screen leaves at sign-out. */
export function useMe(): Me {
  const me = useEngineState((state) => state.me);
  const last = useRef(me);
  if (me) last.current = me;
  if (!last.current) throw new Error('useMe is for screens behind sign-in.');
  return last.current;
}

export function useContact(userId: string | undefined): Contact | null {
  return useEngineState((state) => state.contacts.find((contact) => contact.userId === userId) ?? null);
}

/** The server's time, read at each render and at least every `everyMs`. */
export function useNow(everyMs: number): number {
  const engine = useEngine();
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return engine.now();
}
